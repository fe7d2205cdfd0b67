import { Children, Fragment, isValidElement } from "react";
import { Divider } from "./Divider";
import { Panel, type PanelProps } from "./Panel";

/** A panel of rows with a hairline between each two. */
export function RowGroup({ children, style, ...rest }: PanelProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Panel style={[{ gap: 0, paddingVertical: 0 }, style]} {...rest}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

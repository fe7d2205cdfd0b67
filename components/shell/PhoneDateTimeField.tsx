import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { Platform } from "react-native";
import { Button, FieldFrame, Inline } from "@/components/kit";
import { SIZE } from "@/constants/layout";
import type { DateTimeFieldProps } from "@/contexts/DeviceContext";
import { useTheme } from "@/contexts/ThemeContext";

const pickerProps = ({ value, onChange, minimum, maximum }: DateTimeFieldProps) => ({
  value,
  minimumDate: minimum,
  maximumDate: maximum,
  onValueChange: (_: unknown, picked: Date) => onChange(picked),
});

/** Android has a dialog for the day and another for the time. */
function AndroidPicker(props: DateTimeFieldProps) {
  const button = (mode: "date" | "time", pattern: string) => {
    const shown = format(props.value, pattern);
    const open = () => DateTimePickerAndroid.open({ ...pickerProps(props), mode });
    return <Button variant="outline" small grow label={shown} aria-label={`${props.label}, ${shown}`} onPress={open} />;
  };
  return (
    <>
      {props.mode === "datetime" && button("date", "PP")}
      {button("time", "p")}
    </>
  );
}

function ApplePicker(props: DateTimeFieldProps) {
  const { colors, mode } = useTheme();
  return (
    <DateTimePicker
      {...pickerProps(props)}
      mode={props.mode}
      display="compact"
      themeVariant={mode}
      accentColor={colors.link}
      accessibilityLabel={props.label}
    />
  );
}

export function PhoneDateTimeField(props: DateTimeFieldProps) {
  return (
    <FieldFrame label={props.label} error={props.error}>
      <Inline style={{ minHeight: SIZE.target }}>
        {Platform.OS === "android" ? <AndroidPicker {...props} /> : <ApplePicker {...props} />}
      </Inline>
    </FieldFrame>
  );
}

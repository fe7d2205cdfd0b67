import { RECORD_KINDS } from "../kinds";
import { pagesOf, type ExportSource } from "./source";

const VERSION = 1;

/** Every record whole, one to a line, in the shape that sync uses. */
export async function* jsonChunks(source: ExportSource): AsyncGenerator<string> {
  const heading = { format: "halfjug", version: VERSION, exportedAt: source.exportedAt, user: source.user };
  yield `${JSON.stringify(heading).slice(0, -1)},"records":{`;
  for (const kind of RECORD_KINDS) {
    yield `${kind === RECORD_KINDS[0] ? "" : ","}\n"${kind}":[`;
    let separator = "\n";
    for await (const page of pagesOf(source, kind)) {
      yield separator + page.map((record) => JSON.stringify(record)).join(",\n");
      separator = ",\n";
    }
    yield "]";
  }
  yield "\n}}\n";
}

import { localDate } from "../localTime";
import { csvChunks } from "./csv";
import { jsonChunks } from "./json";
import type { ExportSource } from "./source";

export type { ExportSource };

export const EXPORT_FORMATS = ["csv", "json"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const WRITERS = {
  csv: { mimeType: "text/csv", write: csvChunks },
  json: { mimeType: "application/json", write: jsonChunks },
} as const;

/** A file of the whole account. Its text comes a page of records at a time, so that the server can stream it. */
export const exportFile = (format: ExportFormat, source: ExportSource) => ({
  name: `halfjug-${localDate(source.exportedAt, source.user.timeZone)}.${format}`,
  mimeType: WRITERS[format].mimeType,
  chunks: WRITERS[format].write(source),
});

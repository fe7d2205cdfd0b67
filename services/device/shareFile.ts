import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharedFile } from "../ports";

const APPLE_TYPES = { "text/csv": "public.comma-separated-values-text", "application/json": "public.json" };

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  // It stays in the cache, because on Android the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });
}

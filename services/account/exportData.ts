import { livePools, liveRecords } from "@/database/records";
import { exportFile, type ExportFormat, type ExportSource } from "@/records/export";
import { timeOf } from "@/records/recordTime";
import type { User } from "@/records/tiers";
import type { Logbook } from "../logbook";
import type { SharedFile } from "../ports";

/** Everything on this phone, unsent records included, each kind oldest first. */
export const exportData = (logbook: Logbook, user: User, format: ExportFormat): Promise<SharedFile> =>
  // In a transaction, so that a pull cannot change the records halfway through.
  logbook.write(async ({ db, now }) => {
    // A deleted pool's coach messages and warnings linger until the server hears of it.
    const poolIds = new Set((await livePools(db)).map(({ id }) => id));
    // The share sheet takes the file whole, so each kind is a single page.
    const page: ExportSource["page"] = async (kind, afterId) =>
      (afterId ? [] : await liveRecords(db, kind))
        .filter((record) => !("poolId" in record) || poolIds.has(record.poolId))
        .sort((a, b) => (timeOf(a) < timeOf(b) ? -1 : 1));

    const { name, mimeType, chunks } = exportFile(format, { user, exportedAt: now(), page });
    let text = "";
    for await (const chunk of chunks) text += chunk;
    return { name, mimeType, text };
  });

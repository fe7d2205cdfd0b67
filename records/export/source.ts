import type { RecordKind, RecordOfKind } from "../kinds";
import type { User } from "../tiers";

/** An account to export. The phone and the server each read it from their own database. */
export interface ExportSource {
  user: User;
  exportedAt: Date;
  /** The records that come after the one named, deleted ones left out. Empty at the end. */
  page<Kind extends RecordKind>(kind: Kind, afterId: string | null): Promise<RecordOfKind[Kind][]>;
}

export async function* pagesOf<Kind extends RecordKind>(source: ExportSource, kind: Kind) {
  let page = await source.page(kind, null);
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await source.page(kind, last.id);
  }
}

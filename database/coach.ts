import { desc } from "drizzle-orm";
import type { CoachMessage } from "@/records/schemas";
import type { Db } from "./database";
import { coachMessages, liveInPool } from "./schema";

export const newestCoachMessages = (db: Db, poolId: string, limit: number): Promise<CoachMessage[]> =>
  db
    .select()
    .from(coachMessages)
    .where(liveInPool(coachMessages, poolId))
    .orderBy(desc(coachMessages.at), desc(coachMessages.id))
    .limit(limit);

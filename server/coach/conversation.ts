import { v5 } from "uuid";
import type { CoachReply, CoachRequest } from "@/records/api";
import type { CoachMessage, Pool } from "@/records/schemas";
import { loadSituation } from "@/records/situation";
import { FREE_COACH_MESSAGES, coachMessagesLeft, coachMonthAt } from "@/records/tiers";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/errors";
import type { AccountReader, StoredUser } from "@/server/store/types";
import { answerQuestion, firstAidFor, type Answer } from "./answer";
import type { PoolContext } from "./inquiry";
import type { Library } from "./knowledge/library";

type CoachDependencies = Pick<Dependencies, "store" | "weather" | "clock"> & { library: Library };

/** A reply's id follows from its question's, which is how a retry finds it. */
const replyIdOf = (questionId: string) => v5(questionId, v5.URL);

async function storedAnswer(account: AccountReader, { id }: CoachRequest): Promise<Answer | null> {
  const message = await account.record("coachMessages", replyIdOf(id));
  return message?.reply ? { ...message.reply, text: message.text } : null;
}

async function loadContext(
  { store, weather }: CoachDependencies,
  user: StoredUser,
  pool: Pool,
  now: Date,
): Promise<PoolContext> {
  const account = store.account(user.id);
  const history = account.history(pool.id);
  const [situation, latest] = await Promise.all([
    loadSituation(history, pool, user.units, now),
    account.coachMessages(pool.id, 2),
  ]);
  return {
    situation,
    history,
    timeZone: user.timeZone,
    lastReply: latest.find(({ role }) => role === "coach") ?? null,
    forecast: () => weather.forecast(pool, now, user.timeZone),
    chores: async () => (await account.children("logEntries", [pool.id])).filter(({ kind }) => kind === "chore"),
  };
}

/** Each message is later than the one before it, whatever the clock says, so the thread keeps its order. */
function exchange(
  { id, poolId, text }: CoachRequest,
  { text: answer, ...reply }: Answer,
  now: Date,
  last?: CoachMessage,
): CoachMessage[] {
  const askedAt = Math.max(now.getTime(), last ? Date.parse(last.at) + 1 : 0);
  const stamp = (time: number) => ({
    poolId,
    at: new Date(time).toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  });
  return [
    { ...stamp(askedAt), id, role: "user", text, reply: null },
    { ...stamp(askedAt + 1), id: replyIdOf(id), role: "coach", text: answer, reply },
  ];
}

/** Answers, stores and counts a question. A retry, a failure and first aid cost nothing. */
export async function askCoach(deps: CoachDependencies, user: StoredUser, request: CoachRequest): Promise<CoachReply> {
  const { store, clock, library } = deps;
  const now = clock.now();
  const pool = await store.account(user.id).record("pools", request.poolId);
  const firstAid = firstAidFor(request.text, library);
  if (!pool && firstAid) return { reply: firstAid, left: coachMessagesLeft(user, now) };
  if (!pool) throw new ApiError("not_found", "That pool has not reached the server.");

  // The answer may wait on the weather, so it is worked out before the account is locked.
  const answer = firstAid ?? (await answerQuestion(request.text, await loadContext(deps, user, pool, now), library));

  return store.transact(user.id, async (account) => {
    const left = coachMessagesLeft(account.user, now);
    const stored = await storedAnswer(account, request);
    if (stored) return { reply: stored, left };

    const isCounted = left !== null && !firstAid;
    if (isCounted) {
      if (left === 0)
        throw new ApiError("coach_limit", `You have used this month’s ${FREE_COACH_MESSAGES} free messages.`);
      await account.updateUser({
        coachMonthKey: coachMonthAt(account.user, now),
        coachUsed: FREE_COACH_MESSAGES - left + 1,
      });
    }
    const [last] = await account.coachMessages(pool.id, 1);
    if (await account.record("pools", pool.id))
      await account.save({ coachMessages: exchange(request, answer, now, last) });
    return { reply: answer, left: isCounted ? left - 1 : left };
  });
}

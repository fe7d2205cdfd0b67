import { describePortion, isAcid, listInWords, plural, type Addition } from "@/engine";
import { additionOf } from "@/records/situation";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { ADDED_FOR } from "../language/chemicals";
import { LONGEST_DAYS, daysSpanned } from "../language/dates";
import { matches } from "../language/patterns";
import { topicsOf } from "../language/terms";
import { sum } from "../sums";
import { CHORES } from "../vocabulary/history";
import { dayOf, daysBefore, productOf } from "./wording";

export async function answerAdded(inquiry: Inquiry): Promise<Passage> {
  const { question, situation, history } = inquiry;
  const days = daysSpanned(question.words);
  const isAsked = ({ type }: Addition) =>
    question.products.length > 0
      ? question.products.includes(type)
      : question.readings.length === 0 ||
        (question.readings.includes(ADDED_FOR[type]) && (ADDED_FOR[type] !== "ph" || isAcid(type)));
  const [entries, products] = await Promise.all([
    history.additions({ since: daysBefore(days ?? LONGEST_DAYS, inquiry) }),
    history.products(),
  ]);
  const added = entries.flatMap((entry) => additionOf(entry, products) ?? []).filter(isAsked);
  const span = days === undefined ? "in the last year" : `in the last ${plural(days, "day")}`;
  if (added.length === 0) {
    return {
      text: `You have logged no ${question.readings.length > 0 ? "such addition" : "additions"} ${span}. Plan steps are logged when you mark them done.`,
    };
  }

  const portionOf = (portion: Addition) =>
    `${describePortion(portion, situation.products, situation.units).amountText} of ${productOf(portion.type)}`;
  const latest = added.slice(0, 3).map((addition) => `${portionOf(addition)} ${dayOf(addition.at, inquiry)}`);
  const totals = [...new Map(added.map((addition) => [addition.type, addition])).values()].map((addition) =>
    portionOf({
      ...addition,
      amount: sum(added.flatMap(({ type, amount }) => (type === addition.type ? amount : []))),
    }),
  );
  const total = days !== undefined && added.length > 1 && `You added ${listInWords(totals)} ${span}.`;
  return { text: sentences(total, `You last added ${listInWords(latest)}.`) };
}

export async function answerChores(inquiry: Inquiry): Promise<Passage> {
  const chores = new Set(topicsOf(CHORES));
  const asked = inquiry.question.terms.flatMap(({ name }) => (chores.has(name) ? name : []));
  const isWaterChange = matches(inquiry.question.words, "drain, drained, refill, refilled, change|changed .. water");
  const [last] = (await inquiry.chores())
    .filter(({ text, drainShare }) =>
      isWaterChange ? drainShare : asked.every((name) => topicsOf(text).includes(name)),
    )
    .sort((a, b) => b.at.localeCompare(a.at));
  if (!last) return { text: "I can’t find that chore in your history. Log it as a chore, and I’ll know next time." };
  return { text: `You last logged that ${dayOf(last.at, inquiry)}.` };
}

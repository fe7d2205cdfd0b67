// Plain Intl, because the phone's engine lacks the offset names that date libraries rely on.
const clocks = new Map<string, Intl.DateTimeFormat>();

/** What the wall clock shows in a time zone: "2027-07-31 20:00:00". */
export function localTime(at: Date, timeZone: string): string {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const date = { year: "numeric", month: "2-digit", day: "2-digit" } as const;
    const time = { hour: "2-digit", minute: "2-digit", second: "2-digit", hourCycle: "h23" } as const;
    clock = new Intl.DateTimeFormat("en-US", { timeZone, ...date, ...time });
    clocks.set(timeZone, clock);
  }
  const [month, day, year, ...time] = clock.format(at).split(/\D+/);
  return `${year}-${month}-${day} ${time.join(":")}`;
}

/** "2027-07-31". */
export const localDate = (at: Date, timeZone: string) => localTime(at, timeZone).slice(0, 10);

/** A clock that stands still until it is moved. */
export function steppedClock(start = "2027-06-01T16:00:00Z") {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    advance: (ms: number) => void (time += ms),
    set: (to: string | Date) => void (time = new Date(to).getTime()),
  };
}

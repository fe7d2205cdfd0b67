/** Gives a function that runs the jobs handed to it one at a time, in order. A failure stops only its own job. */
export function createQueue() {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const turn = lastTurn.then(job);
    lastTurn = turn.catch(() => {});
    return turn;
  };
}

export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, whether or not the one before succeeded. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

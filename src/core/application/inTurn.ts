export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs pieces of work one after the other, whether or not the one before failed. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

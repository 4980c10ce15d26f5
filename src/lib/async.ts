/** Ends whatever the call that returned it began. */
export type Stop = () => void;

/** Runs jobs one after another, in the order given. One that fails does not hold up the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** For work that nobody waits for, whose failure is harmless or reported elsewhere. */
export function quietly(work: Promise<unknown>): void {
  work.catch(() => {});
}

/** Rejects as soon as the signal aborts, without waiting for the work. */
export function unlessAborted<T>(signal: AbortSignal, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const abandon = () => reject(new Error('The work was abandoned.'));
    if (signal.aborted) abandon();
    signal.addEventListener('abort', abandon);
    work.then(resolve, reject);
  });
}

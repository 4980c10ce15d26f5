import { format } from 'date-fns/format';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function wait(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

export class TimeoutError extends Error {}

/** Rejects with a TimeoutError if the work takes longer; its late result is dropped. */
export function within<T>(ms: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new TimeoutError()), ms);
    work.then(resolve, reject).finally(() => clearTimeout(deadline));
  });
}

/** One pending callback at a time: starting it again replaces the last. */
export function createTimer() {
  let handle: ReturnType<typeof setTimeout> | undefined;
  return {
    start(ms: number, callback: () => void) {
      clearTimeout(handle);
      handle = setTimeout(callback, ms);
    },
    cancel: () => clearTimeout(handle),
  };
}

/** The local calendar day, as "2027-05-04". */
export function localDay(time: Date | string): string {
  return format(time, 'yyyy-MM-dd');
}

/** "7 am", "7:45 pm". */
export function spokenTime(time: Date | string): string {
  return format(time, 'h:mm aaa').replace(':00', '');
}

/** "Tue 4 May 2027, 7:45 pm". */
export function writtenMoment(time: string): string {
  return `${format(time, 'EEE d MMM yyyy')}, ${spokenTime(time)}`;
}

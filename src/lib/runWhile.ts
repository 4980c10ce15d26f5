import type { Stop } from './async';

interface Watchable {
  subscribe(listener: () => void): Stop;
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

/** Calls the listener now, and whenever one of the stores changes. */
export function watchAll(stores: Watchable[], listener: () => void): Stop {
  listener();
  return stopAll(...stores.map((store) => store.subscribe(listener)));
}

/** Keeps an activity going exactly while a condition on these stores holds. */
export function runWhile(stores: Watchable[], holds: () => boolean, begin: () => Stop): Stop {
  let stopActivity: Stop | undefined;
  let isRunning = false;

  function setRunning(shouldRun: boolean) {
    if (shouldRun === isRunning) return;
    isRunning = shouldRun;
    if (shouldRun) stopActivity = begin();
    else stopActivity?.();
  }

  return stopAll(
    watchAll(stores, () => setRunning(holds())),
    () => setRunning(false),
  );
}

import { setHours } from 'date-fns/setHours';

const RealDate = Date;

/** Shifts the preview's clock to this hour of today, from where it runs on. */
export function travelToHour(hour: number | undefined): void {
  globalThis.Date = RealDate;
  if (hour === undefined) return;
  const shiftMs = setHours(new Date(), hour).getTime() - Date.now();
  const now = () => RealDate.now() + shiftMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, given) => Reflect.construct(target, given.length > 0 ? given : [now()]),
    get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
  });
}

import type { Stop } from '@/lib/async';

export type Connection = 'wifi' | 'cellular' | 'offline';

export type Buzz = 'tick' | 'soft' | 'bump' | 'thud' | 'cheer' | 'oops';

/** In g, gravity included. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface Device {
  appVersion: string;
  temperatureUnit(): 'celsius' | 'fahrenheit';
  newId(): string;
  /** From 0 to 1, or undefined when the phone cannot tell. */
  batteryLevel(): Promise<number | undefined>;
  connection(): Promise<Connection>;
  buzz(kind: Buzz): void;
  keepScreenAwake(): Stop;
  /** Reports the present state at once, and then each change. */
  watchForeground(listener: (inForeground: boolean) => void): Stop;
  /** Reports about 20 times a second. */
  watchAcceleration(listener: (acceleration: Acceleration) => void): Stop;
}

import { createStore } from 'zustand/vanilla';
import { watchAll } from '@/lib/runWhile';
import { wait } from '@/lib/time';
import type { Acceleration, Buzz, Connection, Device } from '@/services/device';

interface Controls {
  inForeground: boolean;
  battery: number | undefined;
  connection: Connection;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

const READING_MS = 50;
const ON_THE_DESK = { x: 0, y: -1, z: 0 };
const IN_THE_HAND = { x: 0, y: -0.7, z: -0.7 };
const SHAKEN = { x: 3, y: -1, z: 0 };

export function createDeviceStandIn() {
  const controls = createStore<Controls>(() => ({
    inForeground: true,
    battery: 0.8,
    connection: 'wifi',
    temperatureUnit: 'celsius',
  }));
  const buzzes: Buzz[] = [];
  const held = { wakeLocks: 0, sensors: 0 };
  let acceleration: Acceleration = ON_THE_DESK;

  async function move(to: Acceleration, forMs: number) {
    acceleration = to;
    await wait(forMs);
    acceleration = ON_THE_DESK;
  }

  const device: Device = {
    appVersion: 'preview',
    newId: () => Math.random().toString(36).slice(2),
    temperatureUnit: () => controls.getState().temperatureUnit,
    batteryLevel: async () => controls.getState().battery,
    connection: async () => controls.getState().connection,
    buzz: (kind) => buzzes.push(kind),
    watchForeground: (listener) =>
      watchAll([controls], () => listener(controls.getState().inForeground)),
    keepScreenAwake() {
      held.wakeLocks += 1;
      return () => (held.wakeLocks -= 1);
    },
    watchAcceleration(listener) {
      held.sensors += 1;
      const readings = setInterval(() => listener(acceleration), READING_MS);
      return () => {
        held.sensors -= 1;
        clearInterval(readings);
      };
    },
  };

  return {
    ...device,
    controls,
    buzzes,
    held,
    lift: () => move(IN_THE_HAND, 1000),
    shake: () => move(SHAKEN, 200),
    /** For the stand-ins of online services: fails as a request would when offline. */
    reachNetwork() {
      if (controls.getState().connection === 'offline') throw new Error('The phone is offline.');
    },
  };
}

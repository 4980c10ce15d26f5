// Apple's package throws when it is imported on Android, so Metro takes this file there.
import type { Engine } from '@/services/engine';

export const hasBuiltin = () => false;

export function createBuiltinEngine(): Engine {
  throw new Error('Android has no built-in engine.');
}

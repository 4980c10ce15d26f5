import type { Engines } from '@/services/engine';
import { createBuiltinEngine, hasBuiltin } from './builtin';
import { createDownloadedEngine } from './downloaded';

export const engines: Engines = {
  hasBuiltin,
  builtin: createBuiltinEngine,
  downloaded: createDownloadedEngine,
};

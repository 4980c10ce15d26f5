import { createContext, use } from 'react';
import type { Companion } from '@/companion/createCompanion';

export const CompanionContext = createContext<Companion | undefined>(undefined);

export function useCompanion(): Companion {
  const companion = use(CompanionContext);
  if (!companion) throw new Error('Screens must be rendered inside a CompanionProvider.');
  return companion;
}

import { useEffect, useState, type ReactNode } from 'react';
import { bringToLife } from '@/companion/bringToLife';
import { createCompanion } from '@/companion/createCompanion';
import type { Services } from '@/services';
import { goTo } from './navigation';
import { CompanionContext } from './useCompanion';

export function CompanionProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [companion] = useState(() => createCompanion(services, goTo));
  useEffect(() => bringToLife(companion), [companion]);
  return <CompanionContext value={companion}>{children}</CompanionContext>;
}

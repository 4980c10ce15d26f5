import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { Place } from '@/commands/context';
import { bringToLife } from '@/companion/bringToLife';
import { createCompanion } from '@/companion/createCompanion';
import type { Services } from '@/services';
import { CompanionContext } from './useCompanion';

// Whatever a spoken request opens lies directly on the Face, so that Back leads home.
function goTo(place: Place) {
  if (router.canDismiss()) router.dismissAll();
  if (place !== '/') router.push(place);
}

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

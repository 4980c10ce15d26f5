import { router } from 'expo-router';
import type { Place } from '@/commands/context';

/** A screen that a link opened has nothing behind it, so it goes to the Face. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Whatever a spoken request opens lies directly on the Face, so that Back leads home. */
export function goTo(place: Place) {
  if (router.canDismiss()) router.dismissAll();
  if (place !== '/') router.push(place);
}

export function openSettings() {
  router.push('/settings');
}

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Stop } from '@/lib/async';
import { stopAll } from '@/lib/runWhile';
import { useCompanion } from './useCompanion';

/**
 * Runs a performance, with the screen kept awake, while this screen is on top and the app is in
 * the foreground. Returns whether that is so now.
 */
export function useStage(perform: () => Stop): boolean {
  const { foreground, services } = useCompanion();
  const isFocused = useIsFocused();
  const isOnStage = useStore(foreground) && isFocused;

  useEffect(() => {
    if (isOnStage) return stopAll(perform(), services.device.keepScreenAwake());
  }, [isOnStage, perform, services]);

  return isOnStage;
}

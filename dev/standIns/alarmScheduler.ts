import { createStore } from 'zustand/vanilla';
import type { AlarmScheduler, SystemAlarm } from '@/services/alarmScheduler';

export function createAlarmSchedulerStandIn() {
  const controls = createStore(() => ({ isExact: true }));
  const lockScreen = createStore<SystemAlarm[]>(() => []);

  const scheduler: AlarmScheduler = {
    hasSilentSwitch: false,
    sync: async (alarms) => lockScreen.setState(alarms, true),
    isExact: async () => controls.getState().isExact,
    openExactSettings: async () => controls.setState({ isExact: true }),
  };
  return { ...scheduler, controls, lockScreen };
}

export interface SystemAlarm {
  id: string;
  kind: 'alarm' | 'timer';
  /** Beside the countdown: "Tea timer". */
  title: string;
  /** In the notification that rings: "Your tea timer is done!" */
  message: string;
  fireAt: Date;
}

/** Rings and counts down while the app is not on screen. In the foreground it stays silent. */
export interface AlarmScheduler {
  /** Makes the system's notifications and lock-screen countdowns those of exactly these alarms. */
  sync(alarms: SystemAlarm[]): Promise<void>;
  /** False when Android withholds exact alarms, so that one may ring late. */
  isExact(): Promise<boolean>;
  openExactSettings(): Promise<void>;
  /** Whether the phone has a silent switch that mutes the notification's chime. */
  hasSilentSwitch: boolean;
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import { useCompanion } from '@/components/useCompanion';
import type { StandIns } from '../standIns';
import { Chips, Control, Section } from './parts';

const PERMISSION = { allowed: true, denied: false };

export function PhoneControls({
  device,
  permissions,
  recogniser,
  alarmScheduler,
  phoneBook,
}: StandIns) {
  const { feelings } = useCompanion();
  const countdowns = useStore(alarmScheduler.lockScreen).map((alarm) => alarm.title);
  const dialled = useStore(phoneBook.dialled);
  useEffect(() => device.controls.subscribe(feelings.checkMood), [device, feelings]);

  return (
    <Section title="The phone">
      <Control
        label="App"
        of={device.controls}
        name="inForeground"
        options={{ foreground: true, background: false }}
      />
      <Control
        label="Battery"
        of={device.controls}
        name="battery"
        options={{ '80%': 0.8, '10%': 0.1, unknown: undefined }}
      />
      <Control
        label="Network"
        of={device.controls}
        name="connection"
        options={{ 'Wi-Fi': 'wifi', mobile: 'cellular', offline: 'offline' }}
      />
      <Control
        label="Recogniser"
        of={recogniser.controls}
        name="support"
        options={{ ready: 'ready', 'no pack': 'needsLanguagePack', none: 'unsupported' }}
      />
      <Control
        label="Microphone"
        of={permissions.controls}
        name="microphone"
        options={PERMISSION}
      />
      <Text type="caption" color="softText">
        Those two are checked on each return from the background.
      </Text>
      <Control label="Camera" of={permissions.controls} name="camera" options={PERMISSION} />
      <Control label="Contacts" of={permissions.controls} name="contacts" options={PERMISSION} />
      <Control
        label="Notifications"
        of={permissions.controls}
        name="notifications"
        options={PERMISSION}
      />
      <Control
        label="Exact alarms"
        of={alarmScheduler.controls}
        name="isExact"
        options={PERMISSION}
      />
      <Chips label="Lock screen">
        <Text type="caption">{countdowns.join(', ') || 'empty'}</Text>
      </Chips>
      <Chips label="Dialer">
        <Text type="caption">{dialled ?? 'not opened'}</Text>
      </Chips>
    </Section>
  );
}

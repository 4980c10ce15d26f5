import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isRinging, SNOOZE_S, type Alarm } from '@/alarms/alarm';
import { announcementOf, spokenDuration } from '@/alarms/wording';
import { Button } from '@/components/Button';
import { LivingFace } from '@/components/LivingFace';
import { Appear } from '@/components/motion/Appear';
import { Screen, ScreenFooter } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useBackButton } from '@/components/useBackButton';
import { useCompanion } from '@/components/useCompanion';
import { quietly } from '@/lib/async';

const JIGGLE_EVERY_MS = 1400;

export function RingingAlarm() {
  const { stores, foreground } = useCompanion();
  const ringing = useStore(stores.alarms).filter(isRinging);
  return useStore(foreground) && ringing.length > 0 ? <Ringing alarms={ringing} /> : null;
}

function Ringing({ alarms }: { alarms: Alarm[] }) {
  const { alarmClock, face } = useCompanion();
  useBackButton(alarmClock.stopRinging);
  useEffect(() => {
    Keyboard.dismiss();
    const jiggling = setInterval(() => face.react('alarm:ringing'), JIGGLE_EVERY_MS);
    return () => clearInterval(jiggling);
  }, [face]);

  return (
    <Appear role="alertdialog" accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Screen>
        <LivingFace isActive style={styles.face} />
        <ScreenFooter>
          <Text role="heading" type="title" numberOfLines={4} centred style={styles.announcement}>
            {alarms.map(announcementOf).join('\n')}
          </Text>
          <View style={styles.buttons}>
            <Button
              look="secondary"
              label="Snooze"
              onPress={() => quietly(alarmClock.postpone(alarms, SNOOZE_S))}
              style={styles.button}
            />
            <Button label="Stop" onPress={alarmClock.stopRinging} style={styles.button} />
          </View>
          <Text type="caption" color="softText" centred>
            Snoozing gives you {spokenDuration(SNOOZE_S)}.
          </Text>
        </ScreenFooter>
      </Screen>
    </Appear>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, margin: space.lg },
  announcement: { marginBottom: space.lg },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1, minHeight: 84 },
});

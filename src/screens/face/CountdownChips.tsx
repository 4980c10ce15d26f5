import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { secondsLeft, type Alarm } from '@/alarms/alarm';
import { countdown, nameOf, statusOf } from '@/alarms/wording';
import { useConfirm } from '@/components/Confirm';
import { Squeezable } from '@/components/motion/Squeezable';
import { Text } from '@/components/Text';
import { colors, radius, sizes, space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { quietly } from '@/lib/async';
import { capitalise } from '@/lib/text';
import { SECOND_MS, spokenTime } from '@/lib/time';

export function CountdownChips({ isTicking }: { isTicking: boolean }) {
  const alarms = useStore(useCompanion().stores.alarms);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chips}
      contentContainerStyle={styles.row}
    >
      {alarms.map((alarm) => (
        <Chip key={alarm.id} alarm={alarm} isTicking={isTicking} />
      ))}
    </ScrollView>
  );
}

function Chip({ alarm, isTicking }: { alarm: Alarm; isTicking: boolean }) {
  const { alarmClock } = useCompanion();
  const confirm = useConfirm();
  const Icon = alarm.kind === 'timer' ? Timer : AlarmClock;

  async function cancel() {
    const question = {
      title: `Cancel the ${nameOf(alarm)}?`,
      message: statusOf(alarm, new Date()),
      action: `Cancel ${alarm.kind}`,
      refusal: 'Keep it',
    };
    if (await confirm(question)) quietly(alarmClock.cancel([alarm]));
  }

  return (
    <Squeezable accessibilityHint="Asks to cancel it" onPress={cancel} style={styles.chip}>
      <Icon size={18} color={colors.accent} />
      <Text type="strong" numberOfLines={1} style={styles.label}>
        {capitalise(alarm.label || alarm.kind)}
      </Text>
      <Text color="softText" style={styles.digits}>
        {alarm.kind === 'alarm'
          ? spokenTime(alarm.fireAt)
          : isTicking && <TimeLeft timer={alarm} />}
      </Text>
    </Squeezable>
  );
}

function TimeLeft({ timer }: { timer: Alarm }) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const ticking = setInterval(() => setNow(new Date()), SECOND_MS);
    return () => clearInterval(ticking);
  }, []);
  return countdown(secondsLeft(timer, now));
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0 },
  row: { gap: space.sm },
  chip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  label: { maxWidth: 130 },
  digits: { fontVariant: ['tabular-nums'] },
});

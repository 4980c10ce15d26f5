import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { secondsLeft, type Alarm } from '@/alarms/alarm';
import { countdown, nameOf, statusOf } from '@/alarms/wording';
import { useConfirm } from '@/components/Confirm';
import { Squeezable } from '@/components/motion/Squeezable';
import { openSettings } from '@/components/navigation';
import { Text } from '@/components/Text';
import { colors, radius, sizes, space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { useIsOnItsSide } from '@/components/useIsOnItsSide';
import { quietly } from '@/lib/async';
import { capitalise } from '@/lib/text';
import { SECOND_MS, spokenTime } from '@/lib/time';

const MOST_SHOWN = 3;

const titleOf = (alarm: Alarm) => capitalise(alarm.label || alarm.kind);

export function CountdownChips({ isTicking }: { isTicking: boolean }) {
  const { stores, alarmClock, conversation } = useCompanion();
  const alarms = useStore(stores.alarms);
  const [missed, ...laterMissed] = useStore(alarmClock.missed);
  const confirm = useConfirm();
  const isOnItsSide = useIsOnItsSide();

  async function cancel(alarm: Alarm) {
    const question = {
      title: `Cancel the ${nameOf(alarm)}?`,
      message: statusOf(alarm, new Date()),
      action: `Cancel ${alarm.kind}`,
      refusal: 'Keep it',
    };
    if (await confirm(question)) quietly(alarmClock.cancel([alarm]));
  }

  return (
    <View style={[styles.chips, isOnItsSide && styles.besideTheFace]}>
      {missed && (
        <Chip
          icon={BellRing}
          title={titleOf(missed)}
          hint="Dismisses it"
          onPress={() => alarmClock.missed.setState(laterMissed, true)}
        >
          rang {spokenTime(missed.fireAt)}
        </Chip>
      )}
      {alarms.slice(0, MOST_SHOWN).map((alarm) => (
        <Chip
          key={alarm.id}
          icon={alarm.kind === 'timer' ? Timer : AlarmClock}
          title={titleOf(alarm)}
          hint="Asks to cancel it"
          onPress={() => cancel(alarm)}
        >
          {alarm.kind === 'alarm'
            ? spokenTime(alarm.fireAt)
            : isTicking && <TimeLeft timer={alarm} />}
        </Chip>
      ))}
      {alarms.length > MOST_SHOWN && (
        <Chip
          icon={Ellipsis}
          title={String(alarms.length - MOST_SHOWN)}
          hint="Reads them out"
          onPress={() => conversation.replyTo('list my alarms and timers')}
        >
          more
        </Chip>
      )}
    </View>
  );
}

interface ChipProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  onPress(): void;
  children: ReactNode;
}

// A chip may lie in a corner, where a hold opens Settings.
function Chip({ icon: Icon, title, hint, onPress, children }: ChipProps) {
  return (
    <Squeezable
      accessibilityHint={hint}
      onPress={onPress}
      onLongPress={openSettings}
      style={styles.chip}
    >
      <Icon size={18} color={colors.accent} style={styles.fixed} />
      <Text type="strong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text color="softText" style={[styles.fixed, styles.digits]}>
        {children}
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
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  besideTheFace: { maxWidth: '30%' },
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.row,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  title: { flexShrink: 1, maxWidth: 130 },
  fixed: { flexShrink: 0 },
  digits: { fontVariant: ['tabular-nums'] },
});

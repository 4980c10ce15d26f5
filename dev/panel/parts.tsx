import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/theme/tokens';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text type="strong">{title}</Text>
      {children}
    </View>
  );
}

export function Chips({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {label && (
        <Text type="caption" color="softText" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Chip({
  label,
  isOn,
  ...pressable
}: {
  label: string;
  isOn?: boolean;
  testID?: string;
  onPress(): void;
}) {
  return (
    <Pressable role="button" style={[styles.chip, isOn && styles.on]} {...pressable}>
      <Text type="caption" color={isOn ? 'accent' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ControlProps<State, Name extends keyof State> {
  label: string;
  of: StoreApi<State>;
  name: Name;
  options: Record<string, State[Name]>;
}

/** Sets one of a stand-in's controls. */
export function Control<State, Name extends keyof State>({
  label,
  of,
  name,
  options,
}: ControlProps<State, Name>) {
  const current = useStore(of, (state) => state[name]);
  return (
    <Chips label={label}>
      {Object.entries(options).map(([option, value]) => (
        <Chip
          key={option}
          label={option}
          isOn={value === current}
          onPress={() => of.setState((state) => ({ ...state, [name]: value }))}
        />
      ))}
    </Chips>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  label: { width: 96 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});

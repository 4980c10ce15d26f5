import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '@/components/theme/tokens';
import type { StandIns } from '../standIns';
import { PhoneControls } from './PhoneControls';
import { RoomControls } from './RoomControls';
import { ServiceControls } from './ServiceControls';
import { TalkControls } from './TalkControls';

const WIDE_WINDOW = { width: 860, height: 560 };

/** The app in a phone-sized frame with the panel beside it; on a phone, the panel is behind a handle. */
export function DevFrame({ standIns, children }: { standIns: StandIns; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const [isOpen, setOpen] = useState(false);
  const isWide = width >= WIDE_WINDOW.width && height >= WIDE_WINDOW.height;

  return (
    <View style={[styles.window, isWide && styles.desk]}>
      <View testID="dev-phone" style={isWide ? styles.frame : styles.window}>
        {children}
      </View>
      {(isWide || isOpen) && (
        <ScrollView
          style={isWide ? styles.beside : styles.drawer}
          contentContainerStyle={styles.panel}
          keyboardShouldPersistTaps="handled"
        >
          <TalkControls {...standIns} />
          <RoomControls {...standIns} />
          <PhoneControls {...standIns} />
          <ServiceControls {...standIns} />
        </ScrollView>
      )}
      {!isWide && (
        <Pressable
          testID="dev-handle"
          role="button"
          aria-label="Dev panel"
          onPress={() => setOpen(!isOpen)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  desk: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.lg,
    backgroundColor: colors.raised,
  },
  frame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  beside: {
    maxWidth: 440,
    height: '100%',
    maxHeight: 844,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  drawer: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '45%',
    paddingTop: space.xxl,
    backgroundColor: colors.surface,
  },
  panel: { gap: space.lg, padding: space.lg },
  handle: {
    position: 'absolute',
    top: '46%',
    right: 0,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  grip: { width: 4, height: 48, borderRadius: radius.round, backgroundColor: colors.border },
});

import { usePathname } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import Sprout from 'lucide-react-native/icons/sprout';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { Appear } from '@/components/motion/Appear';
import { Row } from '@/components/Row';
import { colors, radius, sizes, space } from '@/components/theme/tokens';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useCaption } from '@/components/useCaption';
import { useCompanion } from '@/components/useCompanion';

const NOTICE_MS = 8000;
const BELOW_HEADER = 64;
const SHOWS_THE_FACE = /^\/($|stories|trivia|games)/;

/** Notices, and the conversation on screens that have no face of their own to show it. */
export function Toasts() {
  const companion = useCompanion();
  const notice = useStore(companion.notice);
  const { isListening, words } = useCaption();
  useAnnouncement(notice);
  useEffect(() => {
    const passing = setTimeout(() => companion.notice.setState(undefined), NOTICE_MS);
    return () => clearTimeout(passing);
  }, [companion, notice]);
  const showsTalk = !SHOWS_THE_FACE.test(usePathname()) && words !== '';

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.toasts]}>
      {notice && (
        <Appear role="alert" style={styles.toast}>
          <Row
            icon={Info}
            title={notice}
            trailing={
              <IconButton
                icon={X}
                label="Dismiss"
                onPress={() => companion.notice.setState(undefined)}
              />
            }
          />
        </Appear>
      )}
      {showsTalk && (
        <Appear style={[styles.toast, styles.passive]}>
          <Row icon={isListening ? Ear : Sprout} title={words} titleLines={4} />
        </Appear>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  toasts: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingTop: BELOW_HEADER,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.column,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.leaf,
    backgroundColor: colors.raised,
  },
  passive: { pointerEvents: 'none' },
});

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ConsentQuestion } from '@/cloud/consent';
import { Actions } from '@/components/Actions';
import { Button } from '@/components/Button';
import { CLOUD_FEATURES } from '@/components/cloudFeatures';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { colors, radius, sizes, space } from '@/components/theme/tokens';
import { useBackButton } from '@/components/useBackButton';
import { useCompanion } from '@/components/useCompanion';
import { useIsOnItsSide } from '@/components/useIsOnItsSide';

export function ConsentSheet() {
  const question = useStore(useCompanion().consent.question);
  return question && <Sheet {...question} />;
}

function Sheet({ request, answer }: ConsentQuestion) {
  const { icon, question, plural } = CLOUD_FEATURES[request.type];
  const { top, bottom } = useSafeAreaInsets();
  const stillHeight = useIsOnItsSide() ? 110 : 160;
  const cancel = () => answer('cancel');
  useBackButton(cancel);

  return (
    <View role="dialog" accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Close without sending"
        onPress={cancel}
        style={styles.scrim}
      />
      <BottomSheet
        enablePanDownToClose
        onClose={cancel}
        topInset={top}
        accessible={false}
        backgroundStyle={styles.sheet}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { marginBottom: bottom }]}>
            <View style={styles.title}>
              <IconTile icon={icon} />
              <Text role="heading" type="heading" style={styles.question}>
                {question}
              </Text>
            </View>
            <Text color="softText">
              {request.type === 'vision'
                ? 'Only this picture leaves your phone. It isn’t kept.'
                : 'Only this text leaves your phone.'}
            </Text>
            <View style={styles.payload}>
              {request.type === 'vision' ? (
                <Image
                  source={request.stillUri}
                  alt="The picture to send"
                  cachePolicy="none"
                  contentFit="contain"
                  style={{ height: stillHeight }}
                />
              ) : (
                <Text type="strong">{request.text}</Text>
              )}
            </View>
            <Actions>
              <Button label="Send once" onPress={() => answer('once')} />
              <Button
                look="secondary"
                label={`Always allow ${plural}`}
                onPress={() => answer('always')}
              />
              <Button look="plain" label="Cancel" onPress={cancel} />
            </Actions>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  question: { flex: 1 },
  payload: {
    padding: space.row,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});

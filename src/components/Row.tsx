import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { colors, sizes, space, type ColorName } from './theme/tokens';

export interface RowProps extends AccessibilityProps {
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Small words above the title. */
  overline?: string;
  title: string;
  titleLines?: number;
  detail?: string;
  detailColor?: ColorName;
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({
  icon,
  leading = icon && <IconTile icon={icon} />,
  overline,
  title,
  titleLines,
  detail,
  detailColor = 'softText',
  trailing,
  onPress,
  ...access
}: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        {overline && (
          <Text type="caption" color="softText">
            {overline}
          </Text>
        )}
        <Text type="strong" numberOfLines={titleLines}>
          {title}
        </Text>
        {detail && (
          <Text type="caption" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...access}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...access}
    >
      {content}
    </Pressable>
  );
}

/** A row that leads somewhere, with what is there now beside its chevron. */
export function LinkRow({ value, trailing, ...row }: RowProps & { value?: string }) {
  return (
    <Row
      {...row}
      trailing={
        <>
          {trailing}
          {value && (
            <Text color="softText" numberOfLines={1} style={styles.value}>
              {value}
            </Text>
          )}
          <ChevronRight size={sizes.icon} color={colors.softText} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.row,
    paddingVertical: 11,
  },
  pressed: { backgroundColor: colors.raised },
  words: { flex: 1 },
  value: { maxWidth: '40%' },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme/tokens';

/** Rows in one rounded card, with a line between them. */
export function Card({ heading, children }: { heading?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice heading={heading} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

/** A card as the items of a long list, which draws a CardSlice for only those in view. */
export function slicesOf<T>(heading: string, entries: T[]) {
  return entries.map((entry, index) => {
    const isLast = index === entries.length - 1;
    return { entry, heading, isFirst: index === 0, isLast, gapBelow: isLast ? space.lg : 0 };
  });
}

interface SliceProps {
  heading: string | undefined;
  isFirst: boolean;
  isLast: boolean;
  gapBelow?: number;
  children: ReactNode;
}

export function CardSlice({ heading, isFirst, isLast, gapBelow, children }: SliceProps) {
  return (
    <View style={{ paddingBottom: gapBelow }}>
      {isFirst && heading && (
        <Text role="heading" type="label" color="softText" style={styles.heading}>
          {heading}
        </Text>
      )}
      <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  slice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

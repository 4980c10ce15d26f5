import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme/tokens';

/** Rows in one rounded card, with a line between them. */
export function Card({ heading, children }: { heading?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {heading && <CardHeading>{heading}</CardHeading>}
      {Children.map(rows, (row, index) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export function CardHeading({ children }: { children: string }) {
  return (
    <Text role="heading" type="label" color="softText" style={styles.heading}>
      {children}
    </Text>
  );
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card, so that a long list can draw only the rows in view. */
export function CardSlice({ isFirst, isLast, children }: SliceProps) {
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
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

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from './motion/Appear';
import { Row, type RowProps } from './Row';
import { colors, sizes, space } from './theme/tokens';

interface Props extends Omit<RowProps, 'trailing' | 'onPress'> {
  isOpen: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** A row that a tap unfolds. */
export function FoldingRow({ isOpen, onToggle, children, ...row }: Props) {
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <>
      <Row
        {...row}
        aria-expanded={isOpen}
        onPress={onToggle}
        trailing={<Chevron size={sizes.icon} color={colors.softText} />}
      />
      {isOpen && <Appear style={styles.unfolded}>{children}</Appear>}
    </>
  );
}

const styles = StyleSheet.create({
  unfolded: { gap: space.sm, padding: space.row, paddingTop: 0 },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';
import { space } from './theme/tokens';

export function TopBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

export function Header({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <TopBar>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <Text role="heading" type="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
});

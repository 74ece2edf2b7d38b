import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Title } from './Title';

interface ScreenHeaderProps {
  title: string;
  /** Adds a Back button. Tab screens have none. */
  onBack?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}

/** Includes the status bar's inset. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        onBack ? styles.stackHeader : styles.tabHeader,
        { marginTop: insets.top },
      ]}
    >
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <Title variant={onBack ? 'sheetTitle' : 'screenTitle'} style={styles.title}>
        {title}
      </Title>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.button },
  stackHeader: { padding: spacing.xs },
  tabHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
});

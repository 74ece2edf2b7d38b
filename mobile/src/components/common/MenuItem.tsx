import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface MenuItemProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean;
}

/** One choice in a Dialog. */
export function MenuItem({
  icon,
  label,
  description,
  onPress,
  isDestructive = false,
  isBusy = false,
}: MenuItemProps) {
  return (
    <Touchable
      label={description ? `${label}, ${description}` : label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={styles.item}
    >
      <View style={styles.icon}>
        {isBusy ? (
          <Spinner color="primary" />
        ) : (
          <Icon icon={icon} color={isDestructive ? 'errorText' : 'primary'} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'errorText' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  icon: { alignItems: 'center', width: sizes.icon },
  texts: { flex: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Below this text width the action moves to its own row. */
const MIN_TEXT_WIDTH_PT = 170;

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A warning card that stays while its cause lasts. */
export function Notice({ icon, title, message, action }: NoticeProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Icon icon={icon} color="warningText" />
        <View style={styles.texts} accessible role="alert">
          <AppText variant="bodyStrong" color="warningText">
            {title}
          </AppText>
          <AppText variant="secondary" color="warningText">
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="warningText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.warning,
      boxShadow: shadows.floating,
    },
    content: {
      flexGrow: 1,
      flexBasis: MIN_TEXT_WIDTH_PT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    texts: { flex: 1 },
    action: { justifyContent: 'center', minHeight: sizes.touchTarget },
  });

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToast, toastDismissed } from '../../store/toastSlice';
import type { Theme } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const TOAST_DURATIONS_MS = { success: 3500, info: 7000, error: 7000 };

/** Clears the tab bar and the screens' bottom buttons. */
const BOTTOM_OFFSET_PT = 88;
/** With large text those buttons take two rows. */
const LARGE_TEXT_BOTTOM_OFFSET_PT = 144;

const TOAST_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { accessibility, system } = useServices();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const bottomOffset = useIsLargeText() ? LARGE_TEXT_BOTTOM_OFFSET_PT : BOTTOM_OFFSET_PT;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    accessibility.announce(toast.message);
    if (toast.action) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [accessibility, dispatch, toast]);

  function openSettings() {
    dispatch(toastDismissed());
    void system.openAppSettings();
  }

  if (!toast) {
    return null;
  }
  return (
    <View
      pointerEvents={toast.action ? 'auto' : 'none'}
      style={[styles.toast, { bottom: insets.bottom + bottomOffset }]}
    >
      <View style={styles.messageRow}>
        <Icon icon={TOAST_ICONS[toast.kind]} color="onToast" />
        <AppText color="onToast" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
      {toast.action && (
        <View style={styles.actions}>
          <Touchable label="Open Settings" onPress={openSettings} style={styles.action}>
            <AppText variant="button" color="toastAction">
              Open Settings
            </AppText>
          </Touchable>
          <IconButton
            icon={X}
            label="Dismiss"
            color="onToast"
            onPress={() => dispatch(toastDismissed())}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.toast,
      boxShadow: shadows.floating,
    },
    messageRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    message: { flex: 1 },
    actions: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      marginTop: -spacing.md,
      paddingHorizontal: spacing.xs,
    },
    action: {
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
  });

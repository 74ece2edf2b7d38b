import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useOverlayFocus } from '../../hooks/useOverlayFocus';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Title } from './Title';

const MAX_WIDTH_PT = 380;

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's back button, the screen reader's escape gesture and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open while mounted. iOS cannot present a modal or share sheet while another is being dismissed,
 * so a sequence of prompts keeps one Dialog mounted and changes its content.
 */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isReduceMotionEnabled } = useAccessibility();
  const headingProps = useOverlayFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.card,
            { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.texts}>
              <Title {...headingProps} variant="sheetTitle">
                {title}
              </Title>
              {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors, floating }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.scrim,
    },
    card: {
      ...floating,
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_WIDTH_PT,
      borderRadius: radii.sheet,
      overflow: 'hidden',
    },
    content: { gap: spacing.lg, padding: spacing.xl },
    texts: { gap: spacing.sm },
  });

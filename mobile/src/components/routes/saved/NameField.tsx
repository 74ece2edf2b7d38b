import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { useTheme } from '../../../hooks/useTheme';
import type { Theme } from '../../../styles/theme';
import { radii, sizes, spacing, typography } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';

interface NameFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function NameField({ value, errorMessage, onChange, onSubmit }: NameFieldProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        Name
      </AppText>
      <TextInput
        aria-label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, errorMessage !== undefined && styles.invalidInput]}
      />
      {errorMessage !== undefined && (
        <AppText variant="secondary" color="errorText">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    input: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: radii.thumbnail,
      color: colors.text,
      fontSize: typography.body.fontSize,
    },
    invalidInput: { borderColor: colors.errorText },
  });

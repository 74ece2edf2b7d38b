import { MAX_QUERY_LENGTH } from '@northstep/core';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing, typography } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBack: () => void;
}

export function SearchField({
  text,
  placeholder,
  onChangeText,
  onSubmit,
  onBack,
}: SearchFieldProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        style={styles.input}
      />
      {text !== '' && <IconButton icon={X} label="Clear search" onPress={clearText} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.button,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button,
      padding: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  });

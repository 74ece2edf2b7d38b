import { CATEGORIES, type Category } from '@northstep/core';
import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { toggleCategory } from '../../store/browseThunks';
import { useAppDispatch } from '../../store/hooks';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { formatCategory } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getCategoryIcon } from './categoryIcons';

export function CategoryChips({ selectedCategory }: { selectedCategory: Category | null }) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <View role="radiogroup" aria-label="Categories" style={styles.chips}>
        {CATEGORIES.map(category => {
          const isSelected = category === selectedCategory;
          const label = formatCategory(category);
          return (
            <Touchable
              key={category}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => dispatch(toggleCategory(category))}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Icon
                  icon={isSelected ? Check : getCategoryIcon(category)}
                  color={isSelected ? 'onPrimary' : 'primary'}
                  size={sizes.smallIcon}
                />
                <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const createStyles = ({ colors, floating }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    chips: { flexDirection: 'row', gap: spacing.sm },
    target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
    chip: {
      ...floating,
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.lg,
      borderRadius: radii.button,
    },
    selectedChip: { backgroundColor: colors.primary },
  });

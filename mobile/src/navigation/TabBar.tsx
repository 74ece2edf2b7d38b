import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useStyles } from '../hooks/useStyles';
import { selectSelectedPlace } from '../store/browseSlice';
import { useAppSelector } from '../store/hooks';
import type { Theme } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Map: MapIcon,
  Saved: Bookmark,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const hasSelectedPlace = useAppSelector(selectSelectedPlace) !== null;
  const activeName = state.routes[state.index]?.name;

  // Place Detail takes the tab bar's position.
  if (hasSelectedPlace && activeName === 'Map') {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }) => {
        const isSelected = name === activeName;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={TAB_ICONS[name as keyof TabParamList]} color={color} />
            </View>
            <AppText variant="captionStrong" color={color}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs / 2,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    pill: {
      paddingHorizontal: spacing.lg + spacing.xs,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      overflow: 'hidden',
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
  });

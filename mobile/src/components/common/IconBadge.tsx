import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../styles/tokens';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  isLarge?: boolean;
  isMuted?: boolean;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, isLarge = false, isMuted = false }: IconBadgeProps) {
  const { colors } = useTheme();
  const diameter = isLarge ? sizes.largeBadge : sizes.badge;
  const backgroundColor = isMuted ? colors.surface : colors.primaryContainer;
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon
        icon={icon}
        color={isMuted ? 'secondaryText' : 'primary'}
        size={isLarge ? sizes.largeIcon : sizes.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.largeBadge / 2 },
});

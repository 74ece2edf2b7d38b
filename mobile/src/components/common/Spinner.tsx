import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator, View } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import { sizes } from '../../styles/tokens';
import { Icon } from './Icon';

/** Decorative. With reduced motion it is a static hourglass. */
export function Spinner({ color, isLarge = false }: { color: ColorName; isLarge?: boolean }) {
  const { colors } = useTheme();
  const { isReduceMotionEnabled } = useAccessibility();
  if (isReduceMotionEnabled) {
    return (
      <Icon icon={Hourglass} color={color} size={isLarge ? sizes.largeIcon : sizes.smallIcon} />
    );
  }
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} size={isLarge ? 'large' : 'small'} />
    </View>
  );
}

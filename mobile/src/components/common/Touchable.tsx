import { useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { LastPressedContext } from '../../hooks/useOverlayFocus';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Starts with the visible text, so that voice control finds the control. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  const viewRef = useRef<View>(null);
  const lastPressedRef = useContext(LastPressedContext);

  function handlePress() {
    lastPressedRef.current = viewRef;
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      ref={viewRef}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { Text, View } from 'react-native';
import { useServices } from './useServices';

/** The control that was pressed last. Touchable writes it, and an overlay returns the focus to it. */
export const LastPressedContext = createContext<RefObject<RefObject<View | null> | null>>({
  current: null,
});

/**
 * Returns props for the heading of a sheet or dialog. The screen reader's focus moves to the heading
 * once it is laid out, and back to the control that opened the overlay when it unmounts.
 */
export function useOverlayFocus() {
  const { accessibility } = useServices();
  const lastPressedRef = useContext(LastPressedContext);
  const [openerRef] = useState(() => lastPressedRef.current);
  const headingRef = useRef<Text>(null);
  const hasFocusedRef = useRef(false);

  useEffect(
    () => () => {
      if (openerRef?.current) {
        accessibility.focusView(openerRef.current);
      }
    },
    [accessibility, openerRef],
  );

  function focusHeading() {
    if (headingRef.current && !hasFocusedRef.current) {
      hasFocusedRef.current = true;
      accessibility.focusView(headingRef.current);
    }
  }

  return { ref: headingRef, onLayout: focusHeading };
}

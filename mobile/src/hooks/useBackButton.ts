import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Calls `onBack`, which must be stable, instead of Android's default back action on the focused screen. */
export function useBackButton(onBack: () => void): void {
  const { lifecycle } = useServices();
  useFocusEffect(useCallback(() => lifecycle.watchBackButton(onBack), [lifecycle, onBack]));
}

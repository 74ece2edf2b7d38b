import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import {
  SHEET_HANDLE_HEIGHT_PT,
  SheetBackground,
  SheetHandle,
  SheetToggleContext,
} from './SheetChrome';

/** bottom-sheet ignores a jump to position=0, so the sheet never reaches its parent's top edge. */
const TOP_GAP_PT = 8;
const ANIMATION_CONFIG = { duration: 250 };

interface SheetProps {
  /** Completes the handle's label: "Expand <label>". */
  label: string;
  /** Resting height, with the handle, when the content is taller. The sheet pulls up to the rest. */
  collapsedHeight?: number;
  /** Expands to its parent's height without measuring the content, so a change of it renders once. */
  fillsParent?: boolean;
  /** Allows dragging the sheet away. The content must also offer a Close button. */
  onClose?: () => void;
  /** Reports the resting height, for the map's padding. */
  onRestingHeightChange?: (height: number) => void;
  onExpandedChange?: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** Rises from the bottom of its parent to the height of its content, which scrolls past the parent's. */
export function Sheet({
  label,
  collapsedHeight = Infinity,
  fillsParent = false,
  onClose,
  onRestingHeightChange,
  onExpandedChange,
  children,
}: SheetProps) {
  const { isReduceMotionEnabled } = useAccessibility();
  const sheetRef = useRef<BottomSheet>(null);
  const [parentSize, handleParentLayout] = useLayoutSize();
  const [contentSize, handleContentLayout] = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);

  const fullHeight = fillsParent ? Infinity : SHEET_HANDLE_HEIGHT_PT + contentSize.height;
  const expandedHeight = Math.max(
    SHEET_HANDLE_HEIGHT_PT,
    Math.min(fullHeight, parentSize.height - TOP_GAP_PT),
  );
  const restingHeight = Math.max(SHEET_HANDLE_HEIGHT_PT, Math.min(collapsedHeight, expandedHeight));
  const canExpand = restingHeight < expandedHeight;
  const snapPoints = useMemo(
    () => (canExpand ? [restingHeight, expandedHeight] : [expandedHeight]),
    [canExpand, restingHeight, expandedHeight],
  );
  const toggle = useMemo(
    () =>
      canExpand
        ? { label, isExpanded, onPress: () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1) }
        : null,
    [canExpand, label, isExpanded],
  );

  useEffect(() => onRestingHeightChange?.(restingHeight), [onRestingHeightChange, restingHeight]);

  function handleIndexChange(index: number) {
    setIsExpanded(index > 0);
    onExpandedChange?.(index > 0);
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="box-none" onLayout={handleParentLayout}>
      <SheetToggleContext value={toggle}>
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={onClose !== undefined}
          onClose={onClose}
          onChange={handleIndexChange}
          overrideReduceMotion={isReduceMotionEnabled ? ReduceMotion.Always : ReduceMotion.Never}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // The defaults group the content into one "adjustable" element named "Bottom Sheet".
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView>
            <View onLayout={fillsParent ? undefined : handleContentLayout}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetToggleContext>
    </View>
  );
}

import type { RouteOption } from '@northstep/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../store/hooks';
import { selectIsRouteStored } from '../../../store/savedRoutesThunks';
import type { Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';
import { StartButton } from '../../guidance/StartButton';
import { StartHint } from '../../guidance/StartHint';
import type { RouteAction } from './useRouteActions';

interface ActionBarProps {
  route: RouteOption;
  /** A route opened from Saved Routes has Start instead of Save Route. */
  hasStartButton: boolean;
  busyActions: RouteAction[];
  onAction: (action: RouteAction) => void;
}

export function ActionBar({ route, hasStartButton, busyActions, onAction }: ActionBarProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // On a narrow screen, three buttons with icons would need two rows.
  const hasIcons = !useIsNarrow();
  const isStored = useAppSelector(state => selectIsRouteStored(state, route));
  const saveIcon = isStored ? BookmarkCheck : Bookmark;

  const getButtonProps = (action: RouteAction) => ({
    isBusy: busyActions.includes(action),
    onPress: () => onAction(action),
    style: styles.button,
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <ButtonRow>
        {hasStartButton ? (
          <StartButton route={route} style={styles.button} />
        ) : (
          <Button
            label={isStored ? 'Saved' : 'Save Route'}
            icon={hasIcons ? saveIcon : undefined}
            isDisabled={isStored}
            {...getButtonProps('save')}
          />
        )}
        <Button
          label="PDF"
          variant="tonal"
          icon={hasIcons ? FileText : undefined}
          {...getButtonProps('share_pdf')}
        />
        <Button
          label="Photos"
          variant="tonal"
          icon={hasIcons ? ImageIcon : undefined}
          {...getButtonProps('add_to_photos')}
        />
      </ButtonRow>
      {hasStartButton && <StartHint />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },

    button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  });

import type { Step } from '@northstep/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RouteOff from 'lucide-react-native/icons/route-off';
import Satellite from 'lucide-react-native/icons/satellite';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStyles } from '../../hooks/useStyles';
import { instructionRepeatRequested } from '../../store/guidance/actions';
import { useAppDispatch } from '../../store/hooks';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { ManeuverIcon } from '../routes/ManeuverIcon';
import { selectBannerContent, type BannerContent, type BannerWarning } from './bannerContent';
import { useGuidanceSelector } from './useGuidanceSelector';

const MANEUVER_ICON_SIZE_PT = 56;
/** The title is already large; at a higher scale it would push the instruction over the map. */
const MAX_TITLE_FONT_SCALE = 1.25;

const WARNINGS: Record<BannerWarning, { icon: LucideIcon; text: string }> = {
  waiting: { icon: Satellite, text: 'Waiting for GPS…' },
  weak: { icon: Satellite, text: 'Weak GPS' },
  no_connection: { icon: WifiOff, text: 'No connection. Trying again soon.' },
  refused: { icon: CircleAlert, text: 'Couldn’t reroute. Trying again soon.' },
};

function BannerIcon({ icon }: Pick<BannerContent, 'icon'>) {
  if (icon === 'spinner') {
    return <Spinner color="onBanner" isLarge />;
  }
  if (icon === 'off_route') {
    return <Icon icon={RouteOff} color="onBanner" size={sizes.touchTarget} />;
  }
  return <ManeuverIcon maneuver={icon} color="onBanner" size={MANEUVER_ICON_SIZE_PT} />;
}

function WarningRow({ warning }: { warning: BannerWarning }) {
  const styles = useStyles(createStyles);
  const { icon, text } = WARNINGS[warning];
  return (
    <View style={[styles.secondRow, styles.warningRow]}>
      <Icon icon={icon} color="warningText" size={sizes.smallIcon} />
      <AppText variant="label" color="warningText" style={styles.texts}>
        {text}
      </AppText>
    </View>
  );
}

function ThenRow({ step }: { step: Step }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.secondRow}>
      <AppText color="onBanner">Then</AppText>
      <ManeuverIcon maneuver={step.maneuver} color="onBanner" size={sizes.smallIcon} />
      <AppText color="onBanner" numberOfLines={1} style={styles.texts}>
        {step.instruction}
      </AppText>
    </View>
  );
}

function formatLabel({ title, text, thenStep, warning }: BannerContent): string {
  const secondRow = warning ? WARNINGS[warning].text : thenStep && `Then ${thenStep.instruction}`;
  return [title, text, secondRow].filter(Boolean).join(', ');
}

export function GuidanceBanner() {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const content = useGuidanceSelector(selectBannerContent, shallowEqual);
  if (!content) {
    return null;
  }
  const { icon, title, text, thenStep, warning } = content;
  return (
    <Touchable
      testID="guidance-banner"
      label={formatLabel(content)}
      accessibilityHint="Repeats the instruction"
      onPress={() => dispatch(instructionRepeatRequested())}
      style={styles.banner}
    >
      <View style={styles.mainRow}>
        <View style={styles.icon}>
          <BannerIcon icon={icon} />
        </View>
        <View style={styles.texts}>
          <AppText variant="display" color="onBanner" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="instruction" color="onBanner">
            {text}
          </AppText>
        </View>
      </View>
      {warning ? <WarningRow warning={warning} /> : thenStep && <ThenRow step={thenStep} />}
    </Touchable>
  );
}

const createStyles = ({ colors, floating }: Theme) =>
  StyleSheet.create({
    banner: {
      ...floating,
      overflow: 'hidden',
      borderRadius: radii.banner,
      backgroundColor: colors.banner,
    },
    mainRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.lg,
    },
    icon: { alignItems: 'center', width: MANEUVER_ICON_SIZE_PT },
    texts: { flex: 1 },
    secondRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.bannerSecondRow,
    },
    warningRow: { backgroundColor: colors.warning },
  });

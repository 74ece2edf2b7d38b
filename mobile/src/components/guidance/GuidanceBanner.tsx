import type { Step } from '@northstep/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RouteOff from 'lucide-react-native/icons/route-off';
import Satellite from 'lucide-react-native/icons/satellite';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { instructionRepeatRequested } from '../../store/guidance/actions';
import {
  selectBannerContent,
  type BannerContent,
  type BannerWarning,
} from '../../store/guidance/bannerContent';
import { useAppDispatch } from '../../store/hooks';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { ManeuverIcon } from '../routes/ManeuverIcon';
import { useGuidanceSelector } from './useGuidanceSelector';

const MANEUVER_ICON_SIZE_PT = 56;
/** Characters of a large title that fit the narrowest screen at twice the font size. */
const MAX_STACKED_TITLE_LENGTH = 9;

const WARNINGS: Record<BannerWarning, { icon: LucideIcon; text: string }> = {
  waiting: { icon: Satellite, text: 'Waiting for GPS…' },
  weak: { icon: Satellite, text: 'Weak GPS' },
  no_connection: { icon: WifiOff, text: 'No connection' },
  refused: { icon: CircleAlert, text: 'Couldn’t reroute yet' },
};

function BannerIcon({ icon, size }: Pick<BannerContent, 'icon'> & { size: number }) {
  if (icon === 'spinner') {
    return <Spinner color="onBanner" isLarge={size >= MANEUVER_ICON_SIZE_PT} />;
  }
  if (icon === 'off_route') {
    return <Icon icon={RouteOff} color="onBanner" size={Math.min(size, sizes.touchTarget)} />;
  }
  return <ManeuverIcon maneuver={icon} color="onBanner" size={size} />;
}

function MainRow({ icon, title, text }: BannerContent) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.mainRow}>
      <View style={styles.icon}>
        <BannerIcon icon={icon} size={MANEUVER_ICON_SIZE_PT} />
      </View>
      <View style={styles.texts}>
        <AppText variant="display" color="onBanner" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="instruction" color="onBanner">
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** Gives large text the banner's full width, so that the map stays visible. */
function StackedMainRow({ icon, title, text }: BannerContent) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stack}>
      <View style={styles.titleRow}>
        <BannerIcon icon={icon} size={sizes.badge} />
        <AppText
          variant={title.length > MAX_STACKED_TITLE_LENGTH ? 'cardTitle' : 'sheetTitle'}
          color="onBanner"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.texts}
        >
          {title}
        </AppText>
      </View>
      <AppText variant="label" color="onBanner">
        {text}
      </AppText>
    </View>
  );
}

function WarningRow({ warning, isLargeText }: { warning: BannerWarning; isLargeText: boolean }) {
  const styles = useStyles(createStyles);
  const { icon, text } = WARNINGS[warning];
  return (
    <View style={[styles.secondRow, styles.warningRow]}>
      <Icon icon={icon} color="warningText" size={sizes.smallIcon} />
      <AppText
        variant={isLargeText ? 'captionStrong' : 'label'}
        color="warningText"
        style={styles.texts}
      >
        {text}
      </AppText>
    </View>
  );
}

function ThenRow({ step, isLargeText }: { step: Step; isLargeText: boolean }) {
  const styles = useStyles(createStyles);
  const variant = isLargeText ? 'caption' : 'body';
  return (
    <View style={styles.secondRow}>
      <AppText variant={variant} color="onBanner">
        Then
      </AppText>
      <ManeuverIcon maneuver={step.maneuver} color="onBanner" size={sizes.smallIcon} />
      <AppText variant={variant} color="onBanner" numberOfLines={1} style={styles.texts}>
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
  const isLargeText = useIsLargeText();
  const content = useGuidanceSelector(selectBannerContent, shallowEqual);
  if (!content) {
    return null;
  }
  const { thenStep, warning } = content;
  return (
    <Touchable
      testID="guidance-banner"
      label={formatLabel(content)}
      accessibilityHint="Repeats the instruction"
      onPress={() => dispatch(instructionRepeatRequested())}
      style={styles.banner}
    >
      {isLargeText ? <StackedMainRow {...content} /> : <MainRow {...content} />}
      {warning && <WarningRow warning={warning} isLargeText={isLargeText} />}
      {!warning && thenStep && <ThenRow step={thenStep} isLargeText={isLargeText} />}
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
    stack: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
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

import { StyleSheet, Text, View, type TextProps } from 'react-native';
import type { TextFit } from '../../../export/fitText';
import {
  computePageLayout,
  PAGE_METRICS_PT as metrics,
  type PageLayout,
} from '../../../export/pageLayout';
import type { RoutePage } from '../../../export/routePage';
import { lightTheme, ThemeContext } from '../../../styles/theme';
import { HEADING_FONT_FAMILY } from '../../../styles/tokens';
import { A4_SIZE_PT } from '../../../utils/dimensions';
import { ManeuverIcon } from '../ManeuverIcon';
import { Logo } from './Logo';
import { PageMap } from './PageMap';

const { colors } = lightTheme;

/** The page has a fixed size, so its text ignores the phone's text size. */
function PageText({ fit, style, ...textProps }: TextProps & { fit?: TextFit }) {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      numberOfLines={fit?.maxLineCount ?? 1}
      style={[
        { color: colors.text },
        fit && { fontSize: fit.fontSize, lineHeight: fit.lineHeight },
        style,
      ]}
    />
  );
}

interface A4PageViewProps {
  page: RoutePage;
  onSnapshotLoad: () => void;
  onSnapshotError: () => void;
}

/** The native counterpart of renderPageHtml, at 595 × 842 pt. */
export function A4PageView({ page, onSnapshotLoad, onSnapshotError }: A4PageViewProps) {
  const layout = computePageLayout(page);
  const styles = createStyles(layout);
  return (
    <ThemeContext value={lightTheme}>
      <View style={styles.page}>
        <View style={styles.header}>
          <Logo size={metrics.brandHeight} />
          <PageText style={styles.brand}>Northstep</PageText>
          <PageText style={styles.label}>{page.dateText}</PageText>
        </View>
        <View>
          <PageText fit={layout.title} style={styles.title}>
            {page.title}
          </PageText>
          <PageText fit={layout.subtitle} style={styles.subtitle}>
            {page.subtitle}
          </PageText>
        </View>
        <View style={styles.overview}>
          <PageMap
            page={page}
            style={styles.map}
            onSnapshotLoad={onSnapshotLoad}
            onSnapshotError={onSnapshotError}
          />
          <View style={styles.facts}>
            {page.facts.map(({ label, value }) => (
              <View key={label} style={styles.fact}>
                <PageText style={styles.label}>{label}</PageText>
                <PageText style={styles.factValue}>{value}</PageText>
              </View>
            ))}
          </View>
        </View>
        <View style={styles.steps}>
          {layout.columns.map((rows, columnIndex) => (
            <View key={columnIndex} style={styles.flexible}>
              {rows.map((row, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                  {'overflowText' in row ? (
                    <PageText style={styles.overflow}>{row.overflowText}</PageText>
                  ) : (
                    <>
                      <View style={styles.number}>
                        <PageText style={styles.numberText}>{row.stepNumber}</PageText>
                      </View>
                      <ManeuverIcon maneuver={row.maneuver} size={layout.row.iconSize} />
                      <PageText fit={layout.row.instruction} style={styles.flexible}>
                        {row.instruction}
                      </PageText>
                      <PageText style={styles.distance}>{row.distanceText}</PageText>
                    </>
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
        <PageText style={styles.credit}>{page.credit}</PageText>
      </View>
    </ThemeContext>
  );
}

const createStyles = ({ row, mapSize, isCompact }: PageLayout) =>
  StyleSheet.create({
    page: {
      ...A4_SIZE_PT,
      gap: metrics.gap,
      padding: metrics.margin,
      backgroundColor: colors.background,
    },
    flexible: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: metrics.factGap,
      height: metrics.brandHeight,
    },
    brand: {
      flex: 1,
      color: colors.primary,
      fontFamily: HEADING_FONT_FAMILY,
      fontSize: metrics.brandFontSize,
      lineHeight: metrics.brandHeight,
    },
    label: { color: colors.secondaryText, fontSize: metrics.factLabelFontSize },
    title: { fontFamily: HEADING_FONT_FAMILY },
    subtitle: { marginTop: metrics.titleGap, color: colors.secondaryText },
    overview: { flexDirection: isCompact ? 'row' : 'column', gap: metrics.factGap },
    map: { ...mapSize, borderRadius: metrics.radius },
    facts: { flexGrow: 1, flexDirection: isCompact ? 'column' : 'row', gap: metrics.factGap },
    fact: {
      flex: 1,
      justifyContent: 'center',
      minHeight: metrics.factHeight,
      paddingHorizontal: metrics.gap,
      borderRadius: metrics.radius,
      backgroundColor: colors.surface,
    },
    factValue: { fontFamily: HEADING_FONT_FAMILY, fontSize: metrics.factValueFontSize },
    steps: { flexDirection: 'row', gap: metrics.columnGap },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: row.gap,
      height: row.height,
      borderBottomWidth: metrics.ruleWidth,
      borderBottomColor: colors.border,
    },
    number: {
      alignItems: 'center',
      justifyContent: 'center',
      width: row.numberSize,
      height: row.numberSize,
      borderRadius: row.numberSize / 2,
      backgroundColor: colors.primaryContainer,
    },
    numberText: { color: colors.primary, fontSize: row.numberFontSize, fontWeight: '600' },
    distance: {
      width: row.distanceWidth,
      color: colors.secondaryText,
      fontSize: row.distanceFontSize,
      textAlign: 'right',
    },
    overflow: { color: colors.secondaryText, fontSize: row.maxFontSize, fontWeight: '600' },
    credit: {
      color: colors.secondaryText,
      fontSize: metrics.creditFontSize,
      lineHeight: metrics.creditHeight,
    },
  });

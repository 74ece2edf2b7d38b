import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_ROW_COUNT } from '../../../export/pageLayout';
import { MAP_ASPECT_RATIO, type RoutePage } from '../../../export/routePage';
import { lightTheme, ThemeContext } from '../../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Spinner } from '../../common/Spinner';
import { Title } from '../../common/Title';
import { StepRow } from '../StepRow';
import { Logo } from './Logo';
import { PageMap } from './PageMap';

interface PagePreviewProps {
  page: RoutePage;
  isSnapshotLoading: boolean;
  onSnapshotError: () => void;
}

/** The export page at the screen's width, in scalable text and with every step. */
export const PagePreview = memo(function PagePreviewComponent({
  page,
  isSnapshotLoading,
  onSnapshotError,
}: PagePreviewProps) {
  return (
    <ThemeContext value={lightTheme}>
      <View style={styles.page}>
        <View style={styles.header}>
          <Logo size={sizes.icon} />
          <AppText variant="button" color="primary" style={styles.brand}>
            Northstep
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {page.dateText}
          </AppText>
        </View>
        <View style={styles.titles}>
          <Title variant="sheetTitle">{page.title}</Title>
          <AppText variant="secondary" color="secondaryText">
            {page.subtitle}
          </AppText>
        </View>
        <View>
          <PageMap page={page} style={styles.map} onSnapshotError={onSnapshotError} />
          {isSnapshotLoading && (
            <View accessible role="progressbar" aria-label="Loading map" style={styles.progress}>
              <Spinner color="primary" />
            </View>
          )}
        </View>
        <View style={styles.facts}>
          {page.facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="cardTitle">{value}</AppText>
            </View>
          ))}
        </View>
        <View style={styles.steps}>
          {page.steps.map(step => (
            <StepRow key={step.stepNumber} {...step} />
          ))}
        </View>
        {page.steps.length > MAX_PAGE_ROW_COUNT && (
          <AppText variant="secondary" color="secondaryText">
            The PDF and the image show the first {MAX_PAGE_ROW_COUNT - 1} steps.
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {page.credit}
        </AppText>
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  page: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.card,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  brand: { flexGrow: 1 },
  titles: { gap: spacing.xs },
  map: { aspectRatio: MAP_ASPECT_RATIO, borderRadius: radii.thumbnail },
  progress: { position: 'absolute', top: spacing.md, right: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: lightTheme.colors.surface,
  },
  steps: { marginTop: -spacing.sm },
});

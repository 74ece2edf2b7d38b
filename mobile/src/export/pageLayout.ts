import { A4_SIZE_PT } from '../utils/dimensions';
import { fitText, type TextFit } from './fitText';
import { MAP_ASPECT_RATIO, type PageStep, type RoutePage } from './routePage';

export const IMAGE_SCALE = 2;
export const MAX_PAGE_ROW_COUNT = 25;
const MAX_SINGLE_COLUMN_ROW_COUNT = 10;

/** Dimensions that the HTML and the native view share. The sections stack with `gap` between them. */
export const PAGE_METRICS_PT = {
  margin: 36,
  gap: 10,
  radius: 9,
  brandHeight: 18,
  brandFontSize: 14,
  titleHeight: 34,
  titleGap: 3,
  subtitleHeight: 29,
  factHeight: 46,
  factGap: 6,
  factLabelFontSize: 11,
  factValueFontSize: 16,
  columnGap: 18,
  ruleWidth: 0.5,
  creditHeight: 10,
  creditFontSize: 8,
} as const;

const CONTENT_WIDTH_PT = A4_SIZE_PT.width - 2 * PAGE_METRICS_PT.margin;
const COMPACT_MAP_WIDTH_PT = 400;
const MAX_TITLE_FONT_SIZE_PT = 21;
const MAX_SUBTITLE_FONT_SIZE_PT = 12;
const MAX_ROW_HEIGHT_PT = 36;
const ROW_PADDING_PT = 1;
const SECTION_COUNT = 5;
/** Comfortaa is about 15% wider than the system font that fitText estimates. */
const HEADING_WIDTH_RATIO = 1.15;

const SINGLE_COLUMN_ROW_PT = {
  gap: 7,
  numberSize: 18,
  numberFontSize: 9,
  iconSize: 14,
  maxFontSize: 13,
  distanceWidth: 50,
  distanceFontSize: 10.5,
};
const TWO_COLUMN_ROW_PT: typeof SINGLE_COLUMN_ROW_PT = {
  gap: 4,
  numberSize: 16,
  numberFontSize: 8,
  iconSize: 12,
  maxFontSize: 10.5,
  distanceWidth: 38,
  distanceFontSize: 8.5,
};

/** A step, or the "+N more steps" line. */
export type PageRow = PageStep | { overflowText: string };

export interface PageLayout {
  title: TextFit;
  subtitle: TextFit;
  mapSize: { width: number; height: number };
  /** The map is smaller and the facts stand beside it, which leaves room for 13 rows per column. */
  isCompact: boolean;
  columns: PageRow[][];
  row: typeof SINGLE_COLUMN_ROW_PT & { height: number; instruction: TextFit };
}

function listPageRows(steps: PageStep[]): PageRow[] {
  if (steps.length <= MAX_PAGE_ROW_COUNT) {
    return steps;
  }
  const visibleSteps = steps.slice(0, MAX_PAGE_ROW_COUNT - 1);
  return [...visibleSteps, { overflowText: `+${steps.length - visibleSteps.length} more steps` }];
}

/** Returns the height that remains for the rows when every other section has its largest height. */
function computeStepsHeightPt(overviewHeightPt: number): number {
  const { margin, gap, brandHeight, titleHeight, titleGap, subtitleHeight, creditHeight } =
    PAGE_METRICS_PT;
  const fixedHeightPt =
    2 * margin + brandHeight + titleHeight + titleGap + subtitleHeight + creditHeight;
  return A4_SIZE_PT.height - fixedHeightPt - overviewHeightPt - (SECTION_COUNT - 1) * gap;
}

/** Every section has a bounded height, so the content fits one A4 page for any route. */
export function computePageLayout(page: RoutePage): PageLayout {
  const { titleHeight, subtitleHeight, factHeight, factGap, columnGap } = PAGE_METRICS_PT;
  const rows = listPageRows(page.steps);
  const hasTwoColumns = rows.length > MAX_SINGLE_COLUMN_ROW_COUNT;
  const rowCount = hasTwoColumns ? Math.ceil(rows.length / 2) : rows.length;
  const isCompact = rowCount > MAX_SINGLE_COLUMN_ROW_COUNT;

  const mapWidth = isCompact ? COMPACT_MAP_WIDTH_PT : CONTENT_WIDTH_PT;
  const mapHeight = mapWidth / MAP_ASPECT_RATIO;
  const stepsHeight = computeStepsHeightPt(
    isCompact ? mapHeight : mapHeight + factGap + factHeight,
  );

  const row = hasTwoColumns ? TWO_COLUMN_ROW_PT : SINGLE_COLUMN_ROW_PT;
  const rowHeight = Math.min(MAX_ROW_HEIGHT_PT, stepsHeight / rowCount);
  const columnWidth = hasTwoColumns ? (CONTENT_WIDTH_PT - columnGap) / 2 : CONTENT_WIDTH_PT;
  const instructionBox = {
    width: columnWidth - row.numberSize - row.iconSize - row.distanceWidth - 3 * row.gap,
    height: rowHeight - 2 * ROW_PADDING_PT,
  };
  const instructions = rows.flatMap(pageRow =>
    'instruction' in pageRow ? [pageRow.instruction] : [],
  );
  const titleBox = { width: CONTENT_WIDTH_PT / HEADING_WIDTH_RATIO, height: titleHeight };
  const subtitleBox = { width: CONTENT_WIDTH_PT, height: subtitleHeight };

  return {
    title: fitText([page.title], titleBox, MAX_TITLE_FONT_SIZE_PT),
    subtitle: fitText([page.subtitle], subtitleBox, MAX_SUBTITLE_FONT_SIZE_PT),
    mapSize: { width: mapWidth, height: mapHeight },
    isCompact,
    columns: hasTwoColumns ? [rows.slice(0, rowCount), rows.slice(rowCount)] : [rows],
    row: {
      ...row,
      height: rowHeight,
      instruction: fitText(instructions, instructionBox, row.maxFontSize),
    },
  };
}

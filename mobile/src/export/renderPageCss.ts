import { lightPalette as colors } from '../styles/palettes';
import { A4_SIZE_PT } from '../utils/dimensions';
import type { TextFit } from './fitText';
import { PAGE_METRICS_PT as metrics, type PageLayout } from './pageLayout';

function renderTextFit({ fontSize, lineHeight, maxLineCount }: TextFit): string {
  return `font-size: ${fontSize}pt; line-height: ${lineHeight}pt; overflow: hidden;
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: ${maxLineCount};`;
}

/**
 * `main` ends inside the bottom margin, so a printer's rounding cannot start a second page. On `body`,
 * `overflow` would apply to the viewport, which iOS must widen to the page before it scales it.
 */
export function renderPageCss(layout: PageLayout, headingFontBase64: string): string {
  const { row, mapSize, isCompact } = layout;
  return `
  @font-face { font-family: Comfortaa; src: url(data:font/ttf;base64,${headingFontBase64}); }
  @page { size: A4 portrait; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
  html { background: ${colors.background}; -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  main { display: grid; align-content: start; gap: ${metrics.gap}pt; overflow: hidden;
    width: ${A4_SIZE_PT.width}pt; height: ${A4_SIZE_PT.height - metrics.margin / 2}pt;
    padding: ${metrics.margin}pt ${metrics.margin}pt 0; color: ${colors.text};
    font-family: -apple-system, Roboto, sans-serif; overflow-wrap: break-word; }
  h1, .brand, dd { font-family: Comfortaa, -apple-system, Roboto, sans-serif; font-weight: normal; }
  time, .subtitle, dt, .distance, .overflow, footer { color: ${colors.secondaryText}; }
  .icon { flex: none; fill: none; stroke: currentColor; stroke-width: 2;
    stroke-linecap: round; stroke-linejoin: round; }
  header { display: flex; align-items: center; gap: ${metrics.factGap}pt;
    height: ${metrics.brandHeight}pt; color: ${colors.primary}; }
  .brand { flex: 1; font-size: ${metrics.brandFontSize}pt; }
  time, dt { font-size: ${metrics.factLabelFontSize}pt; }
  h1 { ${renderTextFit(layout.title)} }
  .subtitle { margin-top: ${metrics.titleGap}pt; ${renderTextFit(layout.subtitle)} }
  .overview { display: flex; flex-direction: ${isCompact ? 'row' : 'column'};
    gap: ${metrics.factGap}pt; }
  .map { flex: none; width: ${mapSize.width}pt; height: ${mapSize.height}pt;
    border-radius: ${metrics.radius}pt; background: ${colors.primaryContainer}; }
  dl { display: flex; flex-grow: 1; flex-direction: ${isCompact ? 'column' : 'row'};
    gap: ${metrics.factGap}pt; }
  dl > div { display: grid; flex: 1; align-content: center; min-height: ${metrics.factHeight}pt;
    padding: 0 ${metrics.gap}pt; border-radius: ${metrics.radius}pt; background: ${colors.surface}; }
  dd { font-size: ${metrics.factValueFontSize}pt; line-height: 1.25; }
  .steps { display: flex; gap: ${metrics.columnGap}pt; }
  ol { flex: 1; }
  li { display: flex; align-items: center; gap: ${row.gap}pt; height: ${row.height}pt;
    border-bottom: ${metrics.ruleWidth}pt solid ${colors.border}; }
  .number { flex: none; width: ${row.numberSize}pt; line-height: ${row.numberSize}pt;
    border-radius: 50%; background: ${colors.primaryContainer}; color: ${colors.primary};
    font-size: ${row.numberFontSize}pt; font-weight: 600; text-align: center; }
  .instruction { flex: 1; ${renderTextFit(row.instruction)} }
  .distance { flex: none; width: ${row.distanceWidth}pt; font-size: ${row.distanceFontSize}pt;
    text-align: right; }
  .overflow { font-size: ${row.maxFontSize}pt; font-weight: 600; }
  footer { font-size: ${metrics.creditFontSize}pt; line-height: ${metrics.creditHeight}pt; }`;
}

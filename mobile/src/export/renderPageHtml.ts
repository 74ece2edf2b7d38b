import { MANEUVER_ICON_PATHS } from '../styles/maneuverIcons';
import { lightPalette as colors } from '../styles/palettes';
import { escapeMarkup } from './escapeMarkup';
import { computePageLayout, PAGE_METRICS_PT, type PageRow } from './pageLayout';
import { renderPageCss } from './renderPageCss';
import { OUTLINE_END_RADIUS, OUTLINE_STROKE_WIDTH } from './routeOutline';
import { LOGO_PATH, type RoutePage } from './routePage';

function renderIcon(pathData: string, sizePt: number): string {
  return `<svg class="icon" width="${sizePt}pt" height="${sizePt}pt" viewBox="0 0 24 24"><path d="${pathData}"/></svg>`;
}

function renderMap({ snapshotUri, outline }: RoutePage): string {
  if (snapshotUri !== null) {
    return `<img class="map" alt="Map of the route" src="${escapeMarkup(snapshotUri)}">`;
  }
  const { viewBox, pathData, start, end } = outline;
  return `<svg class="map" viewBox="${viewBox}" stroke="${colors.primary}" stroke-width="${OUTLINE_STROKE_WIDTH}">
    <path d="${pathData}" fill="none" stroke-linejoin="round"/>
    <circle cx="${start.x}" cy="${start.y}" r="${OUTLINE_END_RADIUS}" fill="${colors.card}"/>
    <circle cx="${end.x}" cy="${end.y}" r="${OUTLINE_END_RADIUS}" fill="${colors.primary}"/>
  </svg>`;
}

function renderRow(row: PageRow, iconSizePt: number): string {
  if ('overflowText' in row) {
    return `<li class="overflow">${row.overflowText}</li>`;
  }
  return `<li>
    <span class="number">${row.stepNumber}</span>
    ${renderIcon(MANEUVER_ICON_PATHS[row.maneuver], iconSizePt)}
    <span class="instruction">${escapeMarkup(row.instruction)}</span>
    <span class="distance">${row.distanceText ?? ''}</span>
  </li>`;
}

/** Renders a self-contained document: printing it requests no file and no URL. */
export function renderPageHtml(page: RoutePage, headingFontBase64: string): string {
  const layout = computePageLayout(page);
  const title = escapeMarkup(page.title);
  const facts = page.facts.map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  const columns = layout.columns.map(
    rows => `<ol>${rows.map(row => renderRow(row, layout.row.iconSize)).join('')}</ol>`,
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>${renderPageCss(layout, headingFontBase64)}</style>
</head>
<body><main>
  <header>
    ${renderIcon(LOGO_PATH, PAGE_METRICS_PT.brandHeight)}
    <span class="brand">Northstep</span>
    <time>${page.dateText}</time>
  </header>
  <div><h1>${title}</h1><p class="subtitle">${escapeMarkup(page.subtitle)}</p></div>
  <div class="overview">${renderMap(page)}<dl>${facts.join('')}</dl></div>
  <div class="steps">${columns.join('')}</div>
  <footer>${page.credit}</footer>
</main></body>
</html>`;
}

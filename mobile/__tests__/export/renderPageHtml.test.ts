import { renderPageHtml } from '../../src/export/renderPageHtml';
import { buildPlace, buildRoute } from '../support/builders';
import { buildPage, buildRouteWithSteps, MARKUP_NAME } from './exportBuilders';

test('references nothing but its embedded font and snapshot', () => {
  const html = renderPageHtml(buildPage(buildRoute(), { snapshotBase64: 'SlBH' }), 'VFRG');

  expect(html.match(/(?<=src="|href="|url\()[^")]+/g)).toEqual([
    'data:font/ttf;base64,VFRG',
    'data:image/jpeg;base64,SlBH',
  ]);
});

test('draws the outline without a snapshot', () => {
  const page = buildPage();

  expect(renderPageHtml(page, '')).toContain(`d="${page.outline.pathData}"`);
});

test('escapes markup in the title, the places and the steps', () => {
  const place = buildPlace({ name: MARKUP_NAME });
  const route = { ...buildRouteWithSteps(2, () => MARKUP_NAME), origin: place, destination: place };

  const html = renderPageHtml(buildPage(route), '');

  expect(html).not.toContain('<b>');
  expect(html).toContain('<h1>Walk to &lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;/..</h1>');
});

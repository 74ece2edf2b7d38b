import { decodePolyline, encodePolyline } from '@northstep/core';
import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { renderGpx } from '../../src/export/renderGpx';
import { buildRoute } from '../support/builders';
import { buildRouteWithSteps, MARKUP_NAME } from './exportBuilders';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
  parseTagValue: false,
  htmlEntities: true,
});
const parseGpx = (route, title = 'Walk') => parser.parse(renderGpx(route, title)).gpx;

test('writes the polyline as the track', () => {
  const route = buildRoute();

  expect(parseGpx(route).trk.trkseg.trkpt).toEqual(decodePolyline(route.polyline));
});

test('writes a numbered waypoint at the start of a step', () => {
  expect(parseGpx(buildRoute()).wpt[0]).toEqual({
    lat: 52.09,
    lon: 5.11,
    name: '1. Walk north on Harbour Road',
  });
});

test('includes the steps that the page omits', () => {
  expect(parseGpx(buildRouteWithSteps(200)).wpt).toHaveLength(200);
});

test('keeps markup in a name as text', () => {
  const gpx = parseGpx(
    buildRouteWithSteps(2, () => MARKUP_NAME),
    MARKUP_NAME,
  );

  expect([gpx.trk.name, gpx.wpt[0].name]).toEqual([MARKUP_NAME, `1. ${MARKUP_NAME}`]);
});

test('omits the characters that XML forbids', () => {
  expect(parseGpx(buildRoute(), 'a\u0000b\u001fc\ud800d😀').trk.name).toBe('abcd😀');
});

test('writes longitude 180 as -180, which the GPX schema requires', () => {
  const points = [179.999, 180].map(lon => ({ lat: 0, lon }));

  const { trkpt } = parseGpx(buildRoute({ polyline: encodePolyline(points) })).trk.trkseg;

  expect(trkpt.map(({ lon }) => lon)).toEqual([179.999, -180]);
});

test('is well-formed for any title', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), title => {
      expect(XMLValidator.validate(renderGpx(buildRoute(), title))).toBe(true);
    }),
  );
});

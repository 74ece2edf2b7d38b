import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readBasemap } from '../../preview/vite/readBasemap';
import { SAMPLE_TOWN_START } from '../../town/landmarks';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'northstep-basemap-test-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function writeExtractWithWay(tagKey: string, tagValue: string): Promise<string> {
  const extractPath = path.join(directory, 'extract.osm');
  await writeFile(
    extractPath,
    `<osm version="0.6">
      <node id="1" lat="48.000" lon="2"/><node id="2" lat="48.001" lon="2"/><node id="3" lat="48.002" lon="2"/>
      <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><tag k="${tagKey}" v="${tagValue}"/></way>
    </osm>`,
  );
  return extractPath;
}

test('starts at SAMPLE_TOWN_START without an extract', async () => {
  const { startPosition } = await readBasemap(undefined);

  expect(startPosition).toEqual(SAMPLE_TOWN_START);
}, 60_000);

test('starts on a street in the middle of another extract', async () => {
  const { startPosition } = await readBasemap(await writeExtractWithWay('highway', 'residential'));

  expect(startPosition).toEqual({ lat: 48.001, lon: 2 });
});

test('rejects an extract without streets', async () => {
  const extractPath = await writeExtractWithWay('waterway', 'stream');

  await expect(readBasemap(extractPath)).rejects.toThrow('contains no highway way');
});

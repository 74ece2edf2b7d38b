/**
 * Usage: tsx dev/checks/parseNominatimRecordings.ts <recordings directory>
 *
 * Runs recorded Nominatim responses through the server's parser. Each .json file holds
 * `{request: {path, query}, status, body}`, where `body` is JSON or, for a text response, a string.
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { formatCoordinates, placeSchema } from '@northstep/core';
import {
  convertResult,
  convertReverseResult,
} from '@northstep/server/src/places/nominatim/convertResults';
import {
  NominatimError,
  parseReverseResponse,
  parseSearchResponse,
  type NominatimResponse,
} from '@northstep/server/src/places/nominatim/nominatimResponses';

interface RecordedResult {
  osm_type?: string;
  osm_id?: number;
  lat?: string;
  lon?: string;
  name?: string;
  address?: { road?: string; house_number?: string };
}

interface Recording {
  request: { path: string; query: Record<string, string> };
  status: number;
  body: unknown;
}

function assertContainsAddress(text: string, { address }: RecordedResult): void {
  for (const part of [address?.road, address?.house_number]) {
    assert.ok(text.includes(part ?? ''), `"${text}" lacks the address part "${part}"`);
  }
}

function checkSearch(response: NominatimResponse, recordedResults: RecordedResult[]): void {
  const places = parseSearchResponse(response).map(result => convertResult(result, 'search'));
  assert.equal(places.length, recordedResults.length);
  recordedResults.forEach((recorded, index) => {
    const place = placeSchema.parse(places[index]);
    assert.equal(place.id, `${recorded.osm_type?.[0]}${recorded.osm_id}`);
    assert.deepEqual([place.lat, place.lon], [Number(recorded.lat), Number(recorded.lon)]);
    assert.ok(recorded.name ? place.name === recorded.name : place.name, `${place.id}: wrong name`);
    assertContainsAddress(`${place.name}, ${place.address}`, recorded);
  });
}

function checkReverse(response: NominatimResponse, { request, body }: Recording): void {
  const point = { lat: Number(request.query.lat), lon: Number(request.query.lon) };
  const recorded = body as RecordedResult;
  const place = placeSchema.parse(convertReverseResult(parseReverseResponse(response), point));
  assert.deepEqual({ lat: place.lat, lon: place.lon }, point);
  if (recorded.address?.road) {
    assertContainsAddress(place.name, recorded);
  } else {
    assert.equal(place.name, formatCoordinates(point));
  }
}

function checkRecording(recording: Recording): void {
  const { request, status, body } = recording;
  const response = { status, bodyText: typeof body === 'string' ? body : JSON.stringify(body) };
  const parseResponse = request.path === '/reverse' ? parseReverseResponse : parseSearchResponse;
  if (status !== 200) {
    assert.throws(() => parseResponse(response), NominatimError);
  } else if (request.path === '/search') {
    checkSearch(response, body as RecordedResult[]);
  } else if (request.path === '/reverse') {
    checkReverse(response, recording);
  } else {
    // The response of another endpoint, as a wrong NOMINATIM_URL gives, must not pass as results.
    assert.throws(() => parseResponse(response));
  }
}

function main(recordingsDirectory: string | undefined): void {
  assert.ok(recordingsDirectory, 'Usage: parseNominatimRecordings.ts <recordings directory>');
  const fileNames = readdirSync(recordingsDirectory).filter(name => name.endsWith('.json'));
  assert.ok(fileNames.length > 0, `No .json recordings in ${recordingsDirectory}`);

  let mismatchCount = 0;
  for (const fileName of fileNames) {
    try {
      checkRecording(JSON.parse(readFileSync(path.join(recordingsDirectory, fileName), 'utf8')));
    } catch (error) {
      mismatchCount++;
      console.error(`${fileName}: ${(error as Error).message}`);
    }
  }
  const verdict = mismatchCount === 0 ? 'PASS' : 'FAIL';
  console.log(`${fileNames.length} recordings, ${mismatchCount} mismatches: ${verdict}`);
  process.exitCode = mismatchCount === 0 ? 0 : 1;
}

main(process.argv[2]);

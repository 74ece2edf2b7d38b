import { z } from 'zod';
import { createListDecoder, createValueDecoder } from '../../../src/store/persistence/storageKey';
import {
  MAX_VALUE_SIZE_BYTES,
  readStoredValue,
  updateStoredValue,
  ValueTooLargeError,
} from '../../../src/store/persistence/storedValue';
import { createTestServices } from '../../support/createTestServices';
import { STORAGE_ERROR } from './launchStore';

const KEY = { name: 'words', version: 1, defaultValue: [], decode: createListDecoder(z.string()) };

function createStorage(storedText?) {
  const { keyValueStorage: storage, storedValues } = createTestServices();
  if (storedText !== undefined) {
    storedValues.set(KEY.name, storedText);
  }
  const appendWord = word => updateStoredValue(storage, KEY, words => [...words, word]);
  return { storage, storedValues, appendWord };
}

test('stores the data with its version', async () => {
  const { storedValues, appendWord } = createStorage();

  await appendWord('a');

  expect(storedValues.get('words')).toBe('{"version":1,"data":["a"]}');
});

test('applies updates in call order when the first write is slow', async () => {
  const { storage, storedValues, appendWord } = createStorage();
  storage.setItem.mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 10));
    storedValues.set(key, value);
  });

  await Promise.all([appendWord('a'), appendWord('b')]);

  expect(await readStoredValue(storage, KEY)).toEqual(['a', 'b']);
});

test('writes nothing when the read fails', async () => {
  const { storage, appendWord } = createStorage('{"version":1,"data":["a"]}');
  storage.getItem.mockRejectedValueOnce(STORAGE_ERROR);

  await expect(appendWord('b')).rejects.toBe(STORAGE_ERROR);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test.each([
  ['truncated JSON', '{"version":1,"data":["a'],
  ['an empty string', ''],
  ['no envelope', '["a"]'],
  ['a later version', '{"version":2,"data":["a"]}'],
  ['data of another type', '{"version":1,"data":7}'],
])('moves a value with %s to a backup key and saves', async (_description, storedText) => {
  const { storedValues, appendWord } = createStorage(storedText);

  expect(await appendWord('b')).toEqual(['b']);
  expect(storedValues.get('words.backup.1')).toBe(storedText);
});

test('keeps the valid records and backs up only the invalid ones', async () => {
  const { storedValues, appendWord } = createStorage('{"version":1,"data":["a",7]}');

  expect(await appendWord('b')).toEqual(['a', 'b']);
  expect(storedValues.get('words.backup.1')).toBe('{"version":1,"data":[7]}');
});

test('keeps an earlier backup', async () => {
  const { storedValues, appendWord } = createStorage('second');
  storedValues.set('words.backup.1', 'first');

  await appendWord('a');

  expect(storedValues.get('words.backup.1')).toBe('first');
  expect(storedValues.get('words.backup.2')).toBe('second');
});

test('leaves an unreadable value in place when its backup fails', async () => {
  const { storage, storedValues, appendWord } = createStorage('unreadable');
  storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

  await expect(appendWord('a')).rejects.toBe(STORAGE_ERROR);
  expect(storedValues.get('words')).toBe('unreadable');
});

test('reads the default for a single value that fails validation', async () => {
  const { storage } = createStorage('{"version":1,"data":7}');
  const key = { ...KEY, defaultValue: null, decode: createValueDecoder(z.string().nullable()) };

  expect(await readStoredValue(storage, key)).toBeNull();
});

describe.each(['a', 'ä', '東', '😀'])('a value made of "%s"', character => {
  const freeSizeBytes = MAX_VALUE_SIZE_BYTES - '{"version":1,"data":[""]}'.length;
  const longestWord = character.repeat(Math.floor(freeSizeBytes / Buffer.byteLength(character)));

  test('is stored up to 1.8 MB of UTF-8', async () => {
    const { storedValues, appendWord } = createStorage();

    await appendWord(longestWord);

    expect(Buffer.byteLength(storedValues.get('words'))).toBeCloseTo(1_800_000, -1);
  });

  test('is refused above the limit', async () => {
    const { appendWord } = createStorage();

    await expect(appendWord(longestWord + character)).rejects.toThrow(ValueTooLargeError);
  });
});

test('lets a value above the limit shrink', async () => {
  const data = ['a'.repeat(MAX_VALUE_SIZE_BYTES), 'b'];
  const { storage } = createStorage(JSON.stringify({ version: 1, data }));

  expect(await updateStoredValue(storage, KEY, words => words.slice(0, 1))).toHaveLength(1);
});

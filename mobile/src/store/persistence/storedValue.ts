import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';
import type { StorageKey } from './storageKey';

/** Android reads a row through a 2 MiB cursor window: a larger value can be written but not read. */
export const MAX_VALUE_SIZE_BYTES = 1_800_000;

export class ValueTooLargeError extends Error {
  constructor(keyName: string, sizeBytes: number) {
    super(`Value of key=${keyName} has ${sizeBytes} bytes; the limit is ${MAX_VALUE_SIZE_BYTES}`);
  }
}

interface Entry<Value> {
  value: Value;
  text: string;
  /** The stored content that `value` does not represent. */
  unreadableText: string | null;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

const lastOperationByStorage = new WeakMap<KeyValueStorage, Promise<unknown>>();

/** Runs the operations on one storage in call order, each after the previous one has settled. */
function enqueueOperation<Result>(storage: KeyValueStorage, operation: () => Promise<Result>) {
  const lastOperation = lastOperationByStorage.get(storage) ?? Promise.resolve();
  const result = lastOperation.then(operation, operation);
  lastOperationByStorage.set(storage, result);
  return result;
}

function parseEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function serializeEnvelope(version: number, data: unknown): string {
  return JSON.stringify({ version, data });
}

/** Counts each half of a surrogate pair as 2 bytes. JSON.stringify escapes unpaired halves. */
function countUtf8Bytes(text: string): number {
  let sizeBytes = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    sizeBytes += codeUnit < 0x80 ? 1 : codeUnit < 0x800 || isSurrogate ? 2 : 3;
  }
  return sizeBytes;
}

async function readEntry<Value>(
  storage: KeyValueStorage,
  key: StorageKey<Value>,
): Promise<Entry<Value>> {
  const text = await storage.getItem(key.name);
  if (text === null) {
    return { value: key.defaultValue, text: '', unreadableText: null };
  }
  const envelope = parseEnvelope(text);
  const decoded = envelope?.version === key.version ? key.decode(envelope.data) : null;
  if (!decoded) {
    return { value: key.defaultValue, text, unreadableText: text };
  }
  const { value, invalidData } = decoded;
  const unreadableText =
    invalidData === undefined ? null : serializeEnvelope(key.version, invalidData);
  return { value, text, unreadableText };
}

/** Writes to the first free key `<keyName>.backup.<n>`, unless an earlier backup equals `text`. */
async function writeBackup(storage: KeyValueStorage, keyName: string, text: string) {
  for (let backupNumber = 1; ; backupNumber++) {
    const backupKeyName = `${keyName}.backup.${backupNumber}`;
    const backupText = await storage.getItem(backupKeyName);
    if (backupText === null || backupText === text) {
      return storage.setItem(backupKeyName, text);
    }
  }
}

/** Resolves with the valid part of the entry. Rejects when the storage fails. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: StorageKey<Value>,
): Promise<Value> {
  return enqueueOperation(storage, async () => (await readEntry(storage, key)).value);
}

/**
 * Reads the entry, applies `update` and writes the result, with which it resolves. Unreadable
 * content moves to a backup key first. Rejects and leaves the entry unchanged when the storage
 * fails, or with a ValueTooLargeError when the entry would grow beyond MAX_VALUE_SIZE_BYTES.
 */
export function updateStoredValue<Value>(
  storage: KeyValueStorage,
  key: StorageKey<Value>,
  update: (storedValue: Value) => Value,
): Promise<Value> {
  return enqueueOperation(storage, async () => {
    const entry = await readEntry(storage, key);
    const value = update(entry.value);
    const text = serializeEnvelope(key.version, value);
    const sizeBytes = countUtf8Bytes(text);
    if (sizeBytes > MAX_VALUE_SIZE_BYTES && sizeBytes > countUtf8Bytes(entry.text)) {
      throw new ValueTooLargeError(key.name, sizeBytes);
    }
    if (entry.unreadableText !== null) {
      await writeBackup(storage, key.name, entry.unreadableText);
    }
    await storage.setItem(key.name, text);
    return value;
  });
}

/** Removes the entry without a backup. Rejects when the storage fails. */
export function deleteStoredValue<Value>(
  storage: KeyValueStorage,
  key: StorageKey<Value>,
): Promise<void> {
  return enqueueOperation(storage, () => storage.removeItem(key.name));
}

import type { z } from 'zod';

interface Decoded<Value> {
  value: Value;
  /** The part of the stored data that failed validation, if any. */
  invalidData?: unknown;
}

/** Describes one entry of the key-value storage, which holds `{version, data}` as JSON. */
export interface StorageKey<Value> {
  name: string;
  version: number;
  /** The value of an entry that is missing or unreadable. */
  defaultValue: Value;
  /** Returns null when no part of `data` is valid. */
  decode(data: unknown): Decoded<Value> | null;
}

/** Accepts the stored data as a whole or not at all. */
export function createValueDecoder<Value>(schema: z.ZodType<Value>): StorageKey<Value>['decode'] {
  return data => {
    const result = schema.safeParse(data);
    return result.success ? { value: result.data } : null;
  };
}

/** Validates record by record, so that one invalid record does not hide the others. */
export function createListDecoder<Item>(schema: z.ZodType<Item>): StorageKey<Item[]>['decode'] {
  return data => {
    if (!Array.isArray(data)) {
      return null;
    }
    const validRecords: Item[] = [];
    const invalidRecords: unknown[] = [];
    for (const record of data) {
      const result = schema.safeParse(record);
      if (result.success) {
        validRecords.push(result.data);
      } else {
        invalidRecords.push(record);
      }
    }
    return {
      value: validRecords,
      invalidData: invalidRecords.length > 0 ? invalidRecords : undefined,
    };
  };
}

/** Validates field by field. A missing or invalid field gets its value from `defaults`. */
export function createFieldDecoder<Value extends object>(
  fieldSchemas: { [Field in keyof Value]: z.ZodType<Value[Field]> },
  defaults: Value,
): StorageKey<Value>['decode'] {
  return data => {
    if (typeof data !== 'object' || data === null || Array.isArray(data)) {
      return null;
    }
    const fields = Object.entries(data);
    const validFields = fields.filter(
      ([name, value]) =>
        Object.keys(fieldSchemas).includes(name) &&
        fieldSchemas[name as keyof Value].safeParse(value).success,
    );
    return {
      value: { ...defaults, ...Object.fromEntries(validFields) },
      invalidData: validFields.length < fields.length ? data : undefined,
    };
  };
}

import { createValueDecoder, type StorageKey } from '../persistence/storageKey';
import { deleteStoredValue, readStoredValue, updateStoredValue } from '../persistence/storedValue';
import type { AppThunk } from '../types';
import {
  resumeDiscarded,
  resumeOffered,
  resumeRecordSchema,
  type ResumeRecord,
} from './resumeSlice';

const RESUME_WINDOW_MS = 2 * 60 * 60 * 1000;

const resumeKey: StorageKey<ResumeRecord | null> = {
  name: 'northstep.resume',
  version: 1,
  defaultValue: null,
  decode: createValueDecoder(resumeRecordSchema),
};

/** The absolute age also expires a record from the future, after the phone's clock was set back. */
export function computeTimeToExpiryMs({ guidedAtMs }: ResumeRecord, nowMs: number): number {
  return RESUME_WINDOW_MS - Math.abs(nowMs - guidedAtMs);
}

/** Never rejects, because guidance does not depend on the record. */
export function writeResumeRecord(record: ResumeRecord): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { keyValueStorage }) => {
    await updateStoredValue(keyValueStorage, resumeKey, () => record).catch(() => {});
  };
}

/** Never rejects: a record that remains expires by itself. */
export function deleteResumeRecord(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { keyValueStorage }) => {
    await deleteStoredValue(keyValueStorage, resumeKey).catch(() => {});
  };
}

/** Never rejects: an unreadable record gives no offer. */
export function loadResumeOffer(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage }) => {
    const record = await readStoredValue(keyValueStorage, resumeKey).catch(() => null);
    if (record) {
      const isExpired = computeTimeToExpiryMs(record, Date.now()) <= 0;
      dispatch(isExpired ? resumeDiscarded() : resumeOffered(record));
    }
  };
}

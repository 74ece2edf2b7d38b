import { routeOptionSchema } from '@northstep/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { sessionStarted } from '../guidance/actions';

export const resumeRecordSchema = z.object({
  route: routeOptionSchema,
  /** When the app last guided along `route`, in milliseconds since the epoch. */
  guidedAtMs: z.number(),
});
export type ResumeRecord = z.infer<typeof resumeRecordSchema>;

export const resumeSlice = createSlice({
  name: 'resume',
  initialState: { offer: null as ResumeRecord | null },
  reducers: {
    resumeOffered: (_state, { payload }: PayloadAction<ResumeRecord>) => ({ offer: payload }),
    /** The user dismissed the offer, or it expired. */
    resumeDiscarded: () => ({ offer: null }),
  },
  extraReducers: builder => builder.addCase(sessionStarted, () => ({ offer: null })),
  selectors: { selectResumeOffer: state => state.offer },
});

export const { resumeOffered, resumeDiscarded } = resumeSlice.actions;
export const { selectResumeOffer } = resumeSlice.selectors;

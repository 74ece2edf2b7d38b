import { createSlice, isAnyOf, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_RECENT_SEARCH_COUNT = 20;

export const recentSearchSchema = z.object({
  id: z.string(),
  query: z.string(),
  placeId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** The newest search is first, and a repeated query replaces its earlier entry. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: [] as RecentSearch[],
  reducers: {
    recentSearchAdded: {
      prepare: ({ query, placeId }: Pick<RecentSearch, 'query' | 'placeId'>) => ({
        payload: {
          id: nanoid(),
          query: query.trim().replace(/\s+/g, ' '),
          placeId,
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(searches, { payload }: PayloadAction<RecentSearch>) {
        const otherSearches = searches.filter(
          ({ query }) => query.toLowerCase() !== payload.query.toLowerCase(),
        );
        return [payload, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
      },
    },
    recentSearchDeleted: (searches, { payload: id }: PayloadAction<string>) =>
      searches.filter(search => search.id !== id),
    recentSearchesCleared: () => [],
    recentSearchesRestored: (_searches, { payload }: PayloadAction<RecentSearch[]>) => payload,
  },
  selectors: { selectRecentSearches: searches => searches },
});

export const {
  recentSearchAdded,
  recentSearchDeleted,
  recentSearchesCleared,
  recentSearchesRestored,
} = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;

export const isRecentSearchChange = isAnyOf(
  recentSearchAdded,
  recentSearchDeleted,
  recentSearchesCleared,
);

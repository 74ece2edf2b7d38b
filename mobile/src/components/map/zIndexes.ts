export const LINE_Z_INDEXES = { alternative: 1, selected: 3, completed: 5 } as const;

export const MARKER_Z_INDEXES = {
  origin: 10,
  result: 11,
  aheadDot: 12,
  user: 13,
  pin: 14,
} as const;

export interface Size {
  width: number;
  height: number;
}

export const A4_SIZE_PT = { width: 595, height: 842 };

/** `values` has at least one element, and may have more than Math.min accepts as arguments. */
export function computeRange(values: number[]) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, extent: max - min };
}

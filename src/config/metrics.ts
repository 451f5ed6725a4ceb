// Sizes, in points.
export const CORNER = { tail: 4, small: 10, field: 14, row: 18, card: 24, round: 999 } as const;

export const SPACE = {
  tight: 4,
  snug: 8,
  betweenRows: 10,
  besideAvatar: 12,
  listGutter: 14,
  formGutter: 20,
  insideCard: 22,
} as const;

export const MIN_TARGET = 44;
export const RIM_WIDTH = 1.5;
export const TAB_BAR_HEIGHT = 76;
export const OPACITY = { pressed: 0.75, disabled: 0.45 } as const;

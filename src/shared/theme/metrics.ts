export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;
export const RADIUS = { button: 10, card: 12, sheet: 16, pill: 20 } as const;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_MS = 200;

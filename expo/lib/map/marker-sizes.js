/** The map's images hold this many pixels a point. */
export const IMAGE_SCALE = 3;

// In points.
export const MARKER_SIZE = 34;
export const DIGIT_WIDTH = 6.6;
export const COUNT_PADDING = 5.5;
/** The left end of the count's capsule, from the marker's centre. */
export const COUNT_OFFSET = { x: 1, y: -15 };

export const MAX_COUNT_DIGITS = 4;

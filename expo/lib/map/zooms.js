export const MIN_ZOOM = 1;
export const WEDGE_ZOOM = 13.5;
export const STREET_ZOOM = 14.5;
/** From here on, hazards that would overlap stand side by side instead of being counted. */
export const UNCLUSTERED_ZOOM = 16;
export const MAX_ZOOM = 19;

/** The room, in points, around bounds that a map is fitted to. */
export const FIT_PADDING = 28;

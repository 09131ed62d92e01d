export const GLIDE_DURATION_MS = 1500;

/** Keeps a marker at the edge of the fitted bounds clear of the sheet and the controls. */
export const FIT_MARGIN = 40;

export const ROUTE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 9;
export const ZONE_OUTLINE_WIDTH = 2;
export const ZONE_FILL_OPACITY = 0.08;

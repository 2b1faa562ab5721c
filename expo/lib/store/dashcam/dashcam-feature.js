export const dashcamFeature = {};

export const dashcam = {};

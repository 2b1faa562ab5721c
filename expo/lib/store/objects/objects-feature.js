export const objectsFeature = {};

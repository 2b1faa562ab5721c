export const communityFeatures = [];

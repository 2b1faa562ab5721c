import { accountFeature } from './account-feature.js';
import { leaderboardFeature } from './leaderboard-slice.js';
import { liveFeature } from './live-feature.js';
import { outboxFeature } from './outbox-feature.js';
import { pushFeature } from './push-feature.js';
import { stillThereFeature } from './still-there.js';

// The outbox's tools are built on the live layer's, so it comes after it.
export const communityFeatures = [
    accountFeature,
    liveFeature,
    outboxFeature,
    stillThereFeature,
    leaderboardFeature,
    pushFeature,
];

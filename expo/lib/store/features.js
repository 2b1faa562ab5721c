import { communityFeatures } from './community/community-features.js';
import { dashcamFeature } from './dashcam/dashcam-feature.js';
import { deviceFeature } from './device/device-feature.js';
import { driveFeature } from './drive/drive-feature.js';
import { objectsFeature } from './objects/objects-feature.js';
import { packsFeature } from './packs/packs-feature.js';
import { settingsFeature } from './settings/settings-feature.js';
import { statusFeature } from './status/status-slice.js';
import { tripsFeature } from './trips/trips-feature.js';

/**
 * A feature gives any of:
 * - `slices` and `savedFiles`; files marked `isNeededToWarn` load before the first fix, the rest after it
 * - `createTools(tools, store)`: long-lived helpers, added to the thunks' extra argument
 * - `prepare`: a thunk that must end before the first fix; `start`: one that runs once all files are loaded
 * - `tick`: a thunk for work that is due, run after every delivery of fixes and once a second while timers run
 * - `reactions`: `{select, run}`, where the thunk `run(value, previous)` follows each change of a selected value
 */
export const FEATURES = [
    statusFeature,
    settingsFeature,
    deviceFeature,
    packsFeature,
    objectsFeature,
    driveFeature,
    tripsFeature,
    dashcamFeature,
    ...communityFeatures,
];

import { account } from './de/account.js';
import { common } from './de/common.js';
import { community } from './de/community.js';
import { dashcam } from './de/dashcam.js';
import { database } from './de/database.js';
import { drive } from './de/drive.js';
import { hazards } from './de/hazards.js';
import { map } from './de/map.js';
import { onboarding } from './de/onboarding.js';
import { settings } from './de/settings.js';
import { trips } from './de/trips.js';
import { voice } from './de/voice.js';

export const de = {
    account,
    common,
    community,
    dashcam,
    database,
    drive,
    hazards,
    map,
    onboarding,
    settings,
    trips,
    voice,
};

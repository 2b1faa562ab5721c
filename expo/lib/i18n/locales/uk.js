import { account } from './uk/account.js';
import { common } from './uk/common.js';
import { community } from './uk/community.js';
import { dashcam } from './uk/dashcam.js';
import { database } from './uk/database.js';
import { drive } from './uk/drive.js';
import { hazards } from './uk/hazards.js';
import { map } from './uk/map.js';
import { onboarding } from './uk/onboarding.js';
import { settings } from './uk/settings.js';
import { trips } from './uk/trips.js';
import { voice } from './uk/voice.js';

export const uk = {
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

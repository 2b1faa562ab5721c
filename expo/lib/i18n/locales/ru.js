import { account } from './ru/account.js';
import { common } from './ru/common.js';
import { community } from './ru/community.js';
import { dashcam } from './ru/dashcam.js';
import { database } from './ru/database.js';
import { drive } from './ru/drive.js';
import { hazards } from './ru/hazards.js';
import { map } from './ru/map.js';
import { onboarding } from './ru/onboarding.js';
import { settings } from './ru/settings.js';
import { trips } from './ru/trips.js';
import { voice } from './ru/voice.js';

export const ru = {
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

import { account } from './fi/account.js';
import { common } from './fi/common.js';
import { community } from './fi/community.js';
import { dashcam } from './fi/dashcam.js';
import { database } from './fi/database.js';
import { drive } from './fi/drive.js';
import { hazards } from './fi/hazards.js';
import { map } from './fi/map.js';
import { onboarding } from './fi/onboarding.js';
import { settings } from './fi/settings.js';
import { trips } from './fi/trips.js';
import { voice } from './fi/voice.js';

export const fi = {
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

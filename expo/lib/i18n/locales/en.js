import { account } from './en/account.js';
import { common } from './en/common.js';
import { community } from './en/community.js';
import { dashcam } from './en/dashcam.js';
import { database } from './en/database.js';
import { drive } from './en/drive.js';
import { hazards } from './en/hazards.js';
import { map } from './en/map.js';
import { onboarding } from './en/onboarding.js';
import { settings } from './en/settings.js';
import { trips } from './en/trips.js';
import { voice } from './en/voice.js';

export const en = {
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

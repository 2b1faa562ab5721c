import { countrySchema } from '@farbeam/functions/shared/countries.js';
import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES } from '../../i18n/languages.js';

export const AUDIO_ROUTES = ['auto', 'bluetooth', 'speaker', 'aux'];
export const CLIP_LENGTHS_S = [60, 180, 300];
export const MAX_TOLERANCE_KMH = 20;

const warnDistanceSchema = z.int().min(50).max(3000);

export const settingsSchema = z.object({
    audioRoute: z.enum(AUDIO_ROUTES).default('auto'),
    autoDashcam: z.boolean().default(false),
    autoTrip: z.boolean().default(true),
    clipLengthS: z.literal(CLIP_LENGTHS_S).default(180),
    dashcamSound: z.boolean().default(false),
    enabledTypes: z.array(z.enum(HAZARD_TYPES)).default(HAZARD_TYPES),
    hudBrightnessPercent: z.int().min(20).max(100).default(100),
    // Null follows the phone.
    language: z.enum(LANGUAGES).nullable().default(null),
    // Null until onboarding is done.
    region: countrySchema.nullable().default(null),
    storageCapMB: z.int().min(1).default(4096),
    toleranceKmh: z.int().min(0).max(MAX_TOLERANCE_KMH).default(0),
    voice: z.boolean().default(true),
    warnDistanceCityM: warnDistanceSchema.default(300),
    warnDistanceHighwayM: warnDistanceSchema.default(600),
});

export const settingsSlice = createSlice({
    initialState: settingsSchema.parse({}),
    name: 'settings',
    reducers: {
        settingsChanged: (settings, { payload }) => ({
            ...settings,
            ...payload,
        }),
    },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectSettings(state) {
    return state.settings;
}

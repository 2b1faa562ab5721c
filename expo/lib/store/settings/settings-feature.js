import {
    selectSettings,
    settingsChanged,
    settingsSchema,
    settingsSlice,
} from './settings-slice.js';

export const settingsFeature = {
    savedFiles: [
        {
            format: 1,
            isNeededToWarn: true,
            name: 'settings.json',
            restore: settingsChanged,
            schema: settingsSchema,
            select: selectSettings,
        },
    ],
    slices: [settingsSlice],
};

import { createAction } from '@reduxjs/toolkit';
import { beginDrive } from '../../drive/drive-step.js';

const INITIAL_STATE = {
    // Those whose missing pack has been spoken of in this run.
    countriesMentioned: [],
    // The covered country that the car is in, and where that was last worked out.
    country: null,
    countryCheckedAt: null,
    engine: beginDrive(0),
    // `off`, `on`, or `failed` when the system refused to start it.
    gps: 'off',
    haltDismissedAt: 0,
    // The driver's toggle.
    isSwitchedOn: true,
    reopenedAt: 0,
    switchOffAt: null,
    // Whether "While using" has cost the driver warnings in this run.
    wasPausedInBackground: false,
};

export const driveChanged = createAction('drive/changed');

// A plain reducer: the engine's state is already immutable, and Immer would walk it again on every fix.
export const driveSlice = {
    reducer: (drive = INITIAL_STATE, action) =>
        driveChanged.match(action) ? { ...drive, ...action.payload } : drive,
    reducerPath: 'drive',
};

import { HOUR_MS, MINUTE_MS } from '@farbeam/functions/shared/time.js';
import {
    pauseDrive,
    restartDrive,
    stepClock,
    stepSilence,
    withLog,
} from '../../drive/drive-step.js';
import { closeLog, openLog } from '../../drive/trip-log.js';
import { applyStep } from './apply-step.js';
import { selectShouldWatch, selectToggle } from './drive-selectors.js';
import { driveChanged } from './drive-slice.js';
import { watchCountry } from './watch-country.js';

const SWITCH_OFF_STANDING_MS = 2 * HOUR_MS;

/** Starts or stops GPS to match the toggle and the permission. Starting again is harmless, and on Android needed. */
export function syncGps() {
    return (dispatch, getState, { clock, gpsTurns, i18n, location, voice }) => {
        const shouldWatch = selectShouldWatch(getState());
        const { engine, gps, isSwitchedOn } = getState().drive;

        if (getState().status.phase === 'starting') return null;

        if (shouldWatch === (gps === 'off')) {
            dispatch(driveChanged({ gps: shouldWatch ? 'on' : 'off' }));
            dispatch(
                applyStep(
                    (isSwitchedOn && engine.log.isOpen
                        ? pauseDrive
                        : restartDrive)(engine, clock.now()),
                ),
            );
            if (!shouldWatch) voice.hush();
        }

        return gpsTurns(async () => {
            const isWanted = selectShouldWatch(getState());

            try {
                await (isWanted
                    ? location.start({
                          body: i18n.t('drive:notification.body'),
                          title: i18n.t('drive:notification.title'),
                      })
                    : location.stop());

                if (getState().drive.gps === 'failed') {
                    dispatch(driveChanged({ gps: 'on' }));
                }
            } catch {
                // Android refuses a start from the background, where fixes may be arriving all the same.
                if (
                    getState().drive.gps === 'on' &&
                    getState().device.isInForeground
                ) {
                    dispatch(driveChanged({ gps: 'failed' }));
                }
            }
        });
    };
}

/** Opening the app starts warnings, whatever stopped them. */
export function followForeground(isInForeground) {
    return (dispatch, getState, { clock }) => {
        if (!isInForeground) return;

        const { device, drive, settings } = getState();
        const wasPausedInBackground =
            device.permission.level === 'whileUsing' &&
            drive.isSwitchedOn &&
            settings.region !== null;

        dispatch(
            driveChanged({
                isSwitchedOn: true,
                reopenedAt: clock.now(),
                wasPausedInBackground,
            }),
        );
        dispatch(syncGps());
    };
}

export function switchWarnings(isSwitchedOn) {
    return driveChanged({ isSwitchedOn });
}

function switchTrip(isRecording) {
    return (dispatch, getState, { clock }) => {
        const { engine } = getState().drive;

        dispatch(
            applyStep(
                withLog(
                    engine,
                    isRecording
                        ? openLog(engine.log, clock.now())
                        : closeLog(engine.log),
                ),
            ),
        );
    };
}

export function pressToggle() {
    return (dispatch, getState) => {
        const toggle = selectToggle(getState());

        dispatch(
            (toggle.endsWith('Trip') ? switchTrip : switchWarnings)(
                toggle.startsWith('start'),
            ),
        );
    };
}

export function dismissHalt() {
    return (dispatch, getState) =>
        dispatch(
            driveChanged({ haltDismissedAt: getState().drive.engine.haltedAt }),
        );
}

/** The app is closing: ends the trip and stops GPS. */
export function shutDown() {
    return async (dispatch, getState, { saver, tripArchive }) => {
        dispatch(switchTrip(false));
        dispatch(switchWarnings(false));
        await tripArchive.save();
        await saver.flush();
    };
}

// The last minute is counted apart, so that a clock set forward cannot stop a moving car's warnings.
function restIfParked() {
    return (dispatch, getState, { clock }) => {
        const { device, drive } = getState();
        const restedMs =
            clock.now() -
            Math.max(drive.engine.restingPlace.t, drive.reopenedAt);
        const isDue =
            drive.gps !== 'off' &&
            !device.isInForeground &&
            restedMs >= SWITCH_OFF_STANDING_MS - MINUTE_MS;

        if (isDue !== (drive.switchOffAt !== null)) {
            dispatch(
                driveChanged({
                    switchOffAt: isDue ? clock.now() + MINUTE_MS : null,
                }),
            );
        } else if (isDue && clock.now() >= drive.switchOffAt) {
            dispatch(switchWarnings(false));
        }
    };
}

export function passTime() {
    return (dispatch, getState, { clock }) => {
        const nowMs = clock.now();

        dispatch(applyStep(stepClock(getState().drive.engine, nowMs)));

        const { drive, settings } = getState();
        const step = stepSilence(drive.engine, nowMs, settings);

        dispatch(
            applyStep(
                drive.gps === 'on' ? step : { ...step, announcements: [] },
            ),
        );
        dispatch(watchCountry());
        dispatch(restIfParked());
    };
}

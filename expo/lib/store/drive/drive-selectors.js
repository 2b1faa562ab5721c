import { findApproach } from '../../drive/approaches.js';
import { MOVING_KMH, STANDING_BELOW_KMH } from '../../drive/motion.js';

/** The car's `{t, lat, lon, speedKmh, heading}`, or null while GPS is off, lost or not believed. */
export function selectPosition({ drive }) {
    return drive.gps === 'on' && drive.engine.signal === 'good'
        ? drive.engine.track.position
        : null;
}

/** `off`, `searching`, `good` or `lost`. */
export function selectSignal({ drive }) {
    return drive.gps === 'on' ? drive.engine.signal : 'off';
}

export function selectSpeedKmh(state) {
    const position = selectPosition(state);

    return position && Math.round(position.speedKmh);
}

export function selectIsMoving(state) {
    return selectPosition(state)?.speedKmh >= MOVING_KMH;
}

export function selectIsStanding(state) {
    return selectPosition(state)?.speedKmh < STANDING_BELOW_KMH;
}

export function selectLimitKmh({ drive }) {
    return drive.engine.warnings.limit?.kmh ?? null;
}

export function selectIsOverLimit(state) {
    return (
        selectLimitKmh(state) !== null &&
        selectSpeedKmh(state) > selectLimitKmh(state)
    );
}

/** The next site, `{distanceM, hazards}`, or null. */
export function selectUpcoming({ drive }) {
    return drive.engine.warnings.upcoming;
}

/** How much of the way from its warning to the next site is left. */
export function selectApproachShare({ drive }) {
    const { approaches, upcoming } = drive.engine.warnings;
    const approach = upcoming && findApproach(approaches, upcoming.hazards[0]);

    return approach ? upcoming.distanceM / approach.announcedAtM : 1;
}

/** What Drive's toggle would do: with auto-start trips off it runs the trip instead of the warnings. */
export function selectToggle({ drive, settings }) {
    if (!drive.isSwitchedOn) return 'startWarnings';
    if (settings.autoTrip) return 'stopWarnings';

    return drive.engine.log.isOpen ? 'stopTrip' : 'startTrip';
}

export function selectSection({ drive }) {
    return drive.engine.section;
}

/** The country that the car is in or, until that is known, the chosen region. Null outside the nine. */
export function selectCurrentCountry({ drive, settings }) {
    return drive.countryCheckedAt ? drive.country : settings.region;
}

export function selectShouldWatch({ device, drive, settings, status }) {
    const { level } = device.permission;
    const isAllowed =
        level === 'always' || (level === 'whileUsing' && device.isInForeground);

    return (
        status.phase !== 'starting' &&
        settings.region !== null &&
        drive.isSwitchedOn &&
        isAllowed
    );
}

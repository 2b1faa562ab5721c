// Every step gives `{state, announcements, records}`: the next state, what to say, and what to log.
import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { filterFix, NO_TRACK } from './fix-filter.js';
import { CLOCKS_AGREE } from './fix-timing.js';
import { SIGNAL_LOST_MS, STANDING_BELOW_KMH } from './motion.js';
import { stepSection } from './sections.js';
import { withoutSilenced } from './silences.js';
import { closeLog, expireLog, IDLE_LOG, stepLog } from './trip-log.js';
import { NO_WARNINGS, stepWarnings } from './warnings.js';

const SIGNAL_REMARK_EVERY_MS = 10 * MINUTE_MS;
const PARKED_WITHIN_M = 150;
const HALTED_AFTER_MS = MINUTE_MS;
const WAKES_WITHIN_MS = 30_000;

/** The state of a drive whose GPS was switched on at `nowMs`. */
export function beginDrive(nowMs) {
    return {
        haltedAt: null,
        log: IDLE_LOG,
        restingPlace: { t: nowMs },
        section: null,
        signal: 'searching',
        signalRemarkAt: null,
        sinceMs: nowMs,
        timing: CLOCKS_AGREE,
        track: NO_TRACK,
        warnings: NO_WARNINGS,
    };
}

// What was announced is remembered, so that it is not announced again when the signal returns.
function withoutSignal(state, signal) {
    return {
        ...state,
        signal,
        warnings: { ...NO_WARNINGS, approaches: state.warnings.approaches },
    };
}

/** A step that changes the trip log. A section ends with its trip. */
export function withLog(state, { log, records }) {
    return {
        announcements: [],
        records,
        state:
            log === state.log
                ? state
                : {
                      ...state,
                      log,
                      section:
                          state.log.isOpen && !log.isOpen
                              ? null
                              : state.section,
                  },
    };
}

/** Ends the trip and forgets where the car was. */
export function restartDrive(state, nowMs) {
    return withLog(beginDrive(nowMs), closeLog(state.log));
}

/** GPS stops or resumes with a permission, and the drive goes on across the gap. */
export function pauseDrive(state, nowMs) {
    return {
        announcements: [],
        records: [],
        state: { ...withoutSignal(state, 'searching'), sinceMs: nowMs },
    };
}

/** Once the phone's clock is set back, every new fix would look out of order, so the drive starts afresh. */
export function stepClock(state, nowMs) {
    if (
        Math.max(state.sinceMs, state.track.newestFixAt) <=
        nowMs + SIGNAL_LOST_MS
    ) {
        return { announcements: [], records: [], state };
    }

    const step = restartDrive(state, nowMs);

    return {
        ...step,
        state: withoutSignal(
            { ...step.state, warnings: state.warnings },
            'searching',
        ),
    };
}

/** Time passing without a believed fix. */
export function stepSilence(state, nowMs, settings) {
    const step = withLog(state, expireLog(state.log, nowMs, settings));
    const { position } = state.track;

    if (
        state.signal === 'lost' ||
        nowMs - Math.max(position?.t ?? 0, state.sinceMs) <= SIGNAL_LOST_MS
    ) {
        return step;
    }

    // A phone carried indoors from a parked car has nothing to tell its owner.
    const isWorthSaying =
        position?.speedKmh >= STANDING_BELOW_KMH &&
        (state.signalRemarkAt === null ||
            nowMs - state.signalRemarkAt >= SIGNAL_REMARK_EVERY_MS);

    return {
        announcements: isWorthSaying ? [{ stage: 'no_gps', t: nowMs }] : [],
        records: step.records,
        state: {
            ...withoutSignal(step.state, 'lost'),
            signalRemarkAt: isWorthSaying ? nowMs : state.signalRemarkAt,
        },
    };
}

// A tunnel and a phone that froze the app both look like silence. Only the second ends as the app is reopened.
function wasHalted({ sinceMs, track }, position, reopenedAt) {
    return (
        position.link === 'gap' &&
        reopenedAt - Math.max(sinceMs, track.newestFixAt) >= HALTED_AFTER_MS &&
        Math.abs(position.t - reopenedAt) <= WAKES_WITHIN_MS &&
        metresBetween(track.position, position) >= PARKED_WITHIN_M
    );
}

/** One fix, with the hazards around it. */
export function stepDrive(
    state,
    fix,
    { hazards, reopenedAt, settings, silences },
) {
    const { believed, track } = filterFix(state.track, fix);
    const { position } = track;

    if (believed.length === 0) {
        return stepSilence(
            track === state.track ? state : { ...state, track },
            fix.t,
            settings,
        );
    }

    const isHalt = wasHalted(state, position, reopenedAt);
    const previous = believed[0].link === 'jump' ? null : state.track.position;
    const input = {
        hazards: withoutSilenced(hazards, silences, position),
        isLive: fix.isLive,
        position,
        previous,
        settings,
    };
    // After a tunnel, an entry that was announced before it may lie far behind.
    const announced =
        position.link === 'gap'
            ? state.warnings.approaches.map(({ hazard }) => hazard)
            : null;
    const { section, ...sectioned } = stepSection(
        state.section,
        announced
            ? { ...input, hazards: [...announced, ...input.hazards] }
            : input,
    );
    const { warnings, ...warned } = stepWarnings(state.warnings, input);
    const announcements = [
        ...warned.announcements,
        ...sectioned.announcements,
    ].map((each) => ({ ...each, t: fix.t }));
    const points = isHalt ? [{ ...position, link: 'halt' }] : believed;
    const logged = stepLog(state.log, {
        announcements,
        limit: warnings.limit,
        points,
        previous,
        settings,
    });
    const restingPlace =
        metresBetween(state.restingPlace, position) < PARKED_WITHIN_M
            ? state.restingPlace
            : position;
    const haltedAt = isHalt ? position.t : state.haltedAt;
    const moved = {
        ...state,
        haltedAt,
        restingPlace,
        section,
        signal: 'good',
        track,
        warnings,
    };

    return { ...withLog(moved, logged), announcements };
}

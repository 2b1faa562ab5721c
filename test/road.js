// The common scene of the driving tests: a car heading north, and a phone that knows the hazards ahead.
import { createCar } from '../dev/simulator/scripted-car.js';
import { settle } from '../dev/stand-ins/virtual-clock.js';
import { START_MS } from '../dev/stand-ins/virtual-phone.js';
import { selectDriveNotices } from '../expo/lib/store/drive/drive-notices.js';
import {
    shutDown,
    switchWarnings,
} from '../expo/lib/store/drive/drive-thunks.js';
import { selectTrips } from '../expo/lib/store/trips/trips-slice.js';
import { loadTrip } from '../expo/lib/store/trips/trips-thunks.js';

export const MOSCOW = { lat: 55.75, lon: 37.62 };

export function newCar(place) {
    return createCar({ ...MOSCOW, t: START_MS, ...place });
}

/** A speed camera for northbound traffic, limit 60, measured from where `newCar` starts. */
export function cameraAt(aheadM, { rightM = 0, ...fields } = {}) {
    return {
        direction: 0,
        id: `camera-${aheadM}`,
        speedLimit: 60,
        type: 'fixed_speed',
        ...newCar().ahead(aheadM, rightM),
        ...fields,
    };
}

export function said(phone, stage) {
    return phone.spoken
        .filter(({ announcement }) => announcement.stage === stage)
        .map(({ announcement, text }) => ({ ...announcement, text }));
}

export function notices(phone) {
    return phone.select(selectDriveNotices, phone.clock.now());
}

/** Every finished trip in full, oldest first. */
export async function loadTrips(phone) {
    await settle();

    return (
        await Promise.all(
            phone
                .select(selectTrips)
                .map(({ id }) => phone.dispatch(loadTrip(id))),
        )
    ).reverse();
}

/** Stops and restarts warnings, as between two days, and gives the trips so far. */
export async function endDrive(phone) {
    await phone.clock.advance(2000);
    await phone.dispatch(shutDown());
    phone.dispatch(switchWarnings(true));

    return loadTrips(phone);
}

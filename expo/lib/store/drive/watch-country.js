import { countryAt } from '@farbeam/functions/shared/borders.js';
import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { selectHasPack, selectIsDownloading } from '../packs/packs-slice.js';
import { announce } from './announce.js';
import { selectIsMoving, selectPosition } from './drive-selectors.js';
import { driveChanged } from './drive-slice.js';

const CHECK_EVERY_M = 500;

/** Keeps track of the car's country, and says once when the car drives in one that has no pack. */
export function watchCountry() {
    return (dispatch, getState) => {
        const position = selectPosition(getState());
        const { countryCheckedAt } = getState().drive;

        if (!position) return;

        if (
            !countryCheckedAt ||
            metresBetween(countryCheckedAt, position) >= CHECK_EVERY_M
        ) {
            dispatch(
                driveChanged({
                    country: countryAt(position),
                    countryCheckedAt: position,
                }),
            );
        }

        const { countriesMentioned, country } = getState().drive;

        if (
            !country ||
            countriesMentioned.includes(country) ||
            !selectIsMoving(getState())
        ) {
            return;
        }
        if (
            selectHasPack(getState(), country) ||
            selectIsDownloading(getState(), country)
        ) {
            return;
        }

        dispatch(
            driveChanged({
                countriesMentioned: [...countriesMentioned, country],
            }),
        );
        dispatch(announce({ country, stage: 'no_pack' }));
    };
}

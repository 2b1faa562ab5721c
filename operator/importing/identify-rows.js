import { metresBetween } from '../../functions/shared/geometry.js';
import { placeKey, placeNumber } from '../place-number.js';

const SAME_POLE_M = 15;
const SAME_HAZARD_M = 1000;

/** Rows that stand exactly where one of the list's stood keep its id, however they are numbered now. */
function matchByPlace(hazards, own, idsFor) {
    const keys = hazards.map(placeKey);
    const unmatched = new Map(
        Array.from(own, ([id, row]) => [id, placeKey(row)]),
    );
    const ids = hazards.map((hazard, index) =>
        idsFor(hazard).find(
            (id) => unmatched.get(id) === keys[index] && unmatched.delete(id),
        ),
    );
    const idByKey = new Map(Array.from(unmatched, ([id, key]) => [key, id]));

    return keys.map((key, index) => {
        const id = ids[index] ?? idByKey.get(key);

        if (!ids[index]) idByKey.delete(key);

        return id;
    });
}

/**
 * Gives each row the id to store it under, as a Map. `own` and `others` are what this list and the others
 * have said before. An id that already means a hazard somewhere else gets the list's name before it.
 */
export function identifyRows({ hazards, isNumbered }, { name, others, own }) {
    const idsFor = ({ id }) => [id, `${name}-${id}`];
    const matched =
        isNumbered && own.size > 0 ? matchByPlace(hazards, own, idsFor) : [];
    const claimed = new Set(matched);

    function chooseId(hazard) {
        const ids = idsFor(hazard).filter((id) => !claimed.has(id));
        const isWithin = (known, limitM) =>
            metresBetween(known, hazard) <= limitM;
        const isOwn = (id) =>
            own.has(id) &&
            (!isNumbered || isWithin(own.get(id), SAME_HAZARD_M));
        const isFree = (id) =>
            !own.has(id) &&
            (!others.has(id) ||
                isWithin(
                    others.get(id),
                    isNumbered ? SAME_POLE_M : SAME_HAZARD_M,
                ));

        return (
            ids.find(isOwn) ??
            ids.find(isFree) ??
            `place-${placeNumber(hazard)}`
        );
    }

    return new Map(
        hazards.map((hazard, index) => {
            const id = matched[index] ?? chooseId(hazard);

            claimed.add(id);

            return [id, id === hazard.id ? hazard : { ...hazard, id }];
        }),
    );
}

import { decodeChunk } from '../shared/pack-chunk.js';
import { buildReplies } from './build-replies.js';
import {
    countryDocument,
    importRecordsCollection,
    importStateDocument,
} from './country-documents.js';
import { againIfOvertaken, OvertakenError } from './overtaken.js';
import { readBuild, sweepBuilds, writeBuild } from './stored-builds.js';
import { readJson } from './stored-bytes.js';
import { streamStoredHazards } from './stored-hazards.js';

async function readStanding(reader, db, country) {
    const [record, imports] = await reader.getAll(
        countryDocument(db, country),
        importStateDocument(db, country),
    );

    return {
        build: record.get('pack'),
        journalId: imports.get('journalId'),
        revision: imports.get('revision'),
    };
}

/** Invalid documents, and those that an unfinished import touches, stay as they were last published. */
async function gatherHazards(db, country, journalId, previous) {
    const journal = journalId
        ? await readJson(importRecordsCollection(db, country).doc(journalId))
        : [];
    const heldIds = new Set(journal.map(({ id }) => id));
    const hazards = [];
    const invalid = [];

    for await (const { hazard, problem } of streamStoredHazards(db, country)) {
        if (problem) {
            heldIds.add(hazard.id);
            invalid.push({ id: hazard.id, reason: problem });
        } else if (!heldIds.has(hazard.id)) {
            hazards.push(hazard);
        }
    }

    const held =
        previous && heldIds.size > 0
            ? previous.pack.hazards.flatMap((chunk) =>
                  decodeChunk(chunk).filter(({ id }) => heldIds.has(id)),
              )
            : [];

    return { hazards: hazards.concat(held), invalid };
}

function switchToBuild(db, country, build, standing) {
    return db.runTransaction(async (transaction) => {
        const latest = await readStanding(transaction, db, country);

        if (
            latest.build?.buildId !== standing.build?.buildId ||
            latest.revision !== standing.revision
        ) {
            throw new OvertakenError(
                `${country} kept changing while it was being published. Try again.`,
            );
        }

        transaction.set(
            countryDocument(db, country),
            { pack: build },
            { merge: true },
        );
    });
}

async function publishOnce(db, country) {
    const standing = await readStanding(db, db, country);
    const previous =
        standing.build && (await readBuild(db, country, standing.build));
    const { hazards, invalid } = await gatherHazards(
        db,
        country,
        standing.journalId,
        previous,
    );
    const lastVersion = standing.build?.version ?? 0;

    // A country that never had hazards gets no pack, so that the app does not call it ready.
    if (lastVersion === 0 && hazards.length === 0) {
        return { changed: false, hazardCount: 0, invalid, version: 0 };
    }

    const replies = buildReplies({
        country,
        hazards,
        previous,
        version: lastVersion + 1,
    });
    const changed = replies !== previous;
    const { version } = replies.pack;

    if (changed) {
        const build = await writeBuild(db, country, replies);

        await switchToBuild(db, country, build, standing);
        await sweepBuilds(db, country, version);
    }

    return { changed, hazardCount: hazards.length, invalid, version };
}

/** Publishes a country's hazards if they differ from its pack. Gives `{changed, hazardCount, invalid, version}`. */
export function publishCountry({ db }, country) {
    return againIfOvertaken(() => publishOnce(db, country));
}

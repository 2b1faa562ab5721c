import { randomUUID } from 'node:crypto';
import { buildsCollection, replyDocument } from './country-documents.js';
import { OvertakenError } from './overtaken.js';
import { readJson, writeJson } from './stored-bytes.js';

/** Stores replies where no download finds them yet. Gives the country's `pack` field that would serve them. */
export async function writeBuild(db, country, { changeSets, pack }) {
    const buildId = `${pack.version}-${randomUUID()}`;

    for (const reply of [pack, ...changeSets]) {
        await writeJson(
            replyDocument(db, country, buildId, reply.since ?? null),
            reply,
        );
    }

    return {
        buildId,
        sinceVersions: changeSets.map(({ since }) => since),
        version: pack.version,
    };
}

/** Gives null if any of it is gone, so that the next version can be built without it. */
export async function readBuild(db, country, { buildId, sinceVersions }) {
    try {
        const [pack, ...changeSets] = await Promise.all(
            [null, ...sinceVersions].map((since) =>
                readJson(replyDocument(db, country, buildId, since)),
            ),
        );

        return { changeSets, pack };
    } catch (error) {
        if (error instanceof OvertakenError) return null;

        throw error;
    }
}

/** Spares the version before this one, which downloads may still be reading. */
export async function sweepBuilds(db, country, version) {
    for (const build of await buildsCollection(db, country).listDocuments()) {
        if (Number.parseInt(build.id, 10) < version - 1) {
            await db.recursiveDelete(build);
        }
    }
}

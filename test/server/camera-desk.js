import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { Firestore } from 'firebase-admin/firestore';
import { serveCall } from '../../functions/http/serve-call.js';
import { hazardsCollection } from '../../functions/packs/country-documents.js';
import { createGetPack } from '../../functions/packs/get-pack.js';
import { publishCountry } from '../../functions/packs/publish-country.js';
import { decodeChunk } from '../../functions/shared/pack-chunk.js';
import { readList } from '../../operator/formats/read-list.js';
import { importList } from '../../operator/importing/import-list.js';
import { LOOPBACK } from '../emulator/project.js';

/** A SpeedCam list whose camera n stands 2 km north of camera n - 1. A row is n, or `{n, number, ...}`. */
export function speedcamList(rows, { lon = 37 } = {}) {
    return rows
        .map((row) => (row.n ? row : { n: row }))
        .map(({ direction = 90, limit = 60, n, number = n }) => [
            number,
            lon,
            (55 + n / 50).toFixed(2),
            1,
            limit,
            1,
            direction,
        ])
        .join('\n');
}

/** The operator's means for Russia, in an empty project of the test's own on the emulator. */
export async function openCameraDesk(context) {
    if (!process.env.FIRESTORE_EMULATOR_HOST) {
        throw new Error('Run this through "npm run test:server".');
    }

    const projectId = `demo-${randomUUID().slice(0, 8)}`;
    const db = new Firestore({ projectId });
    const services = { db, now: Date.now };
    const server = express()
        .use(serveCall(createGetPack(services), services))
        .listen(0, LOOPBACK);

    await once(server, 'listening');
    context.after(() => {
        server.close();

        return db.terminate();
    });

    const request = (query) =>
        fetch(
            `http://${LOOPBACK}:${server.address().port}/?${new URLSearchParams({ country: 'RU', ...query })}`,
        );
    const getPack = async (query) => (await request(query)).json();
    const publish = () => publishCountry(services, 'RU');

    return {
        camera: (n) => hazardsCollection(db, 'RU').doc(`speedcam-${n}`),
        getPack,
        /** Gives `[added, changed, removed]`. */
        async importText(text, options) {
            const { added, changed, removed } = await importList(
                services,
                readList(text, { country: 'RU', dialect: 'igo' }),
                { country: 'RU', name: 'main', ...options },
            );

            return [added, changed, removed];
        },
        projectId,
        publish,
        /** Publishes, and gives a field of each served hazard by its id without "speedcam-". */
        async published(field = 'speedLimit') {
            await publish();

            return Object.fromEntries(
                (await getPack()).hazards
                    .flatMap(decodeChunk)
                    .map((hazard) => [
                        hazard.id.replace('speedcam-', ''),
                        hazard[field],
                    ]),
            );
        },
        request,
        services,
    };
}

import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import { mapValues, noop, omit, pick } from 'es-toolkit';
import { createTurns } from '../create-turns.js';
import { openDownload } from './open-download.js';
import {
    MANIFEST,
    packPath,
    PACKS_FOLDER,
    sweepPackFolder,
} from './pack-files.js';
import { writePack } from './write-pack.js';

/** The packs on the phone. Saving a manifest is the one step that swaps an old pack for a new one. */
export function createPackShelf(tools) {
    const { files, storage } = tools;
    const inTurn = createTurns();
    let manifests = {};
    let abandoned = [];

    async function open() {
        const countries = (await files.list(PACKS_FOLDER))
            .map(({ name }) => name)
            .filter((name) => COUNTRIES.includes(name));
        const loaded = await Promise.all(
            countries.map(async (country) => [
                country,
                await storage.load(packPath(country), MANIFEST),
            ]),
        );

        manifests = Object.fromEntries(
            loaded.filter(([, manifest]) => manifest),
        );
        abandoned = countries.filter((country) => !manifests[country]);
    }

    // What cannot be swept now only takes up room, and goes with the next update.
    function sweep(country) {
        return sweepPackFolder(files, country, manifests[country]).catch(noop);
    }

    async function install(country, body, onProgress) {
        const download = await openDownload(files, {
            body,
            country,
            installed: manifests[country],
        });

        await sweep(country);

        try {
            const manifest = await writePack(tools, download, onProgress);

            await storage.save(packPath(country), MANIFEST, manifest);
            manifests = { ...manifests, [country]: manifest };
        } finally {
            await sweep(country);
        }
    }

    async function remove(country) {
        await storage.remove(packPath(country));
        manifests = omit(manifests, [country]);
        await sweep(country);
    }

    return {
        /** Takes either reply of `getPack`. If it fails, the pack in use stays. */
        install: (country, body, onProgress = noop) =>
            inTurn(() => install(country, body, onProgress)),
        /** By country; a new object whenever a pack changes. */
        manifests: () => manifests,
        open,
        remove: (country) => inTurn(() => remove(country)),
        summaries: () =>
            mapValues(manifests, (manifest) =>
                pick(manifest, [
                    'downloadedAt',
                    'hazardCount',
                    'sizeBytes',
                    'version',
                ]),
            ),
        /** Clears the files of a first download or a removal that a kill cut off. */
        sweepAbandoned: () => inTurn(() => Promise.all(abandoned.map(sweep))),
    };
}

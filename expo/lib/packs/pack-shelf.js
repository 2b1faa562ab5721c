import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import { mapValues, noop, pick } from 'es-toolkit';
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
    let manifests = {};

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
    }

    async function install(country, body, onProgress = noop) {
        try {
            const manifest = await writePack(tools, country, body, onProgress);

            await storage.save(packPath(country), MANIFEST, manifest);
            manifests = { ...manifests, [country]: manifest };
        } finally {
            await sweepPackFolder(files, country, manifests[country]);
        }
    }

    return {
        install,
        /** By country; a new object whenever a pack changes. */
        manifests: () => manifests,
        open,
        summaries: () =>
            mapValues(manifests, (manifest) =>
                pick(manifest, [
                    'downloadedAt',
                    'hazardCount',
                    'sizeBytes',
                    'version',
                ]),
            ),
    };
}

import { hazardSchema } from '@farbeam/functions/shared/hazard.js';
import { createRandom } from '../../../../../dev/simulator/seeded-random.js';
import { startVirtualPhone } from '../../../../../dev/stand-ins/virtual-phone.js';
import { buildReplies } from '../../../../../functions/packs/build-replies.js';
import { AppError } from '../../../app-error.js';
import { packPath } from '../../../packs/pack-files.js';
import { selectCountryPack } from '../packs-slice.js';
import { updatePack } from '../packs-thunks.js';

export function scatterHazards(count, { seed = 1, stem = 'camera' } = {}) {
    const random = createRandom(seed);

    return Array.from({ length: count }, (_, index) =>
        hazardSchema.parse({
            direction: random.integer(360),
            id: `${stem}-${index + 1}`,
            lat: random.between(55, 56),
            lon: random.between(37, 39),
            speedLimit: 60,
            type: 'fixed_speed',
        }),
    );
}

/** Answers `getPack` with the real server's replies. `tamper(reply)` stands for the network. */
export function createPackServer(hazards) {
    const server = {
        async get(name, query) {
            if (name !== 'getPack') throw new AppError('offline');

            const { changeSets, pack } = server.replies;
            const reply =
                changeSets.find(({ since }) => since === query.since) ?? pack;

            server.asked.push(query.since ?? 'whole');

            return server.tamper(JSON.parse(JSON.stringify(reply)));
        },
        asked: [],
        publish(latest) {
            server.replies = buildReplies({
                country: 'RU',
                hazards: latest,
                previous: server.replies,
            });
        },
        tamper: (reply) => reply,
    };

    server.publish(hazards);

    return server;
}

export async function startPhoneOn(server, { device, services } = {}) {
    const phone = await startVirtualPhone({
        device,
        services: { api: { get: server.get }, ...services },
    });

    return {
        ...phone,
        pack: () => phone.select(selectCountryPack, 'RU', phone.clock.now()),
        storedChunks: () =>
            Promise.all(
                phone.tools.shelf
                    .manifests()
                    .RU.chunks.map(async ({ file }) =>
                        JSON.parse(
                            await phone.files.read(packPath('RU', file)),
                        ),
                    ),
            ),
        update: () => phone.dispatch(updatePack('RU')),
    };
}

const HAZARDS = scatterHazards(3000);
const CORRECTED = HAZARDS.with(0, { ...HAZARDS[0], speedLimit: 40 });

export async function phoneOneVersionBehind(options) {
    const server = createPackServer(HAZARDS);
    const phone = await startPhoneOn(server, options);
    const oldChunks = server.replies.pack.hazards;

    await phone.update();
    server.publish(CORRECTED);
    server.asked = [];

    return { oldChunks, phone, server };
}

import { readFile, stat } from 'node:fs/promises';
import { explainIssues } from '@farbeam/functions/shared/explain-issues.js';
import { hazardSchema } from '@farbeam/functions/shared/hazard.js';
import { program } from 'commander';
import { settingsSchema } from '../../expo/lib/store/settings/settings-slice.js';
import { MAX_FILE_MB } from '../../operator/limits.js';
import { runCommand } from '../../operator/run-command.js';
import { userPath } from '../../operator/user-path.js';
import { readDrive } from './read-drive.js';
import { replayDrive } from './replay-drive.js';

function checked(schema, value, label) {
    const { data, error } = schema.safeParse(value);

    if (error) throw new Error(`${label}${explainIssues(error)}.`);

    return data;
}

function readHazards(text) {
    const list = JSON.parse(text);

    if (!Array.isArray(list)) {
        throw new Error('Expected a JSON array of hazards.');
    }

    return list.map((hazard, index) =>
        checked(hazardSchema, hazard, `Hazard ${index + 1}: `),
    );
}

function readSettings(text) {
    return {
        ...checked(settingsSchema.strict(), JSON.parse(text), ''),
        region: 'RU',
    };
}

async function blaming(source, read) {
    try {
        return await read();
    } catch (error) {
        throw new Error(
            `${source}: ${error.code === 'ENOENT' ? 'There is no such file.' : error.message}`,
            { cause: error },
        );
    }
}

function fromFile(name, read) {
    const path = userPath(name);

    return blaming(name, async () => {
        if ((await stat(path)).size > MAX_FILE_MB * 1e6) {
            throw new Error(`The file is over the limit of ${MAX_FILE_MB} MB.`);
        }

        return read(new TextDecoder().decode(await readFile(path)));
    });
}

function describe({ announcements, speedingEvents, trips }) {
    return [
        ...announcements.map(({ text, time }) => `${time}  ${text}`),
        ...speedingEvents.map(
            (event) =>
                `${event.startedAt}  [speeding] ${event.maxSpeedKmh} km/h, limit ${event.limitKmh}, ${event.durationS} s`,
        ),
        ...trips.map(
            (trip) =>
                `${trip.endedAt}  [trip] ${(trip.distanceM / 1000).toFixed(1)} km since ${trip.startedAt}`,
        ),
    ]
        .sort()
        .concat(
            `Announcements: ${announcements.length}. Trips: ${trips.length}. Speeding events: ${speedingEvents.length}.`,
        )
        .join('\n');
}

const options = program
    .name('npm run replay --')
    .description("Plays a recorded drive through the app's own store.")
    .requiredOption('--hazards <file>', 'a JSON array of hazards')
    .requiredOption(
        '--drive <file>',
        'GPX, or CSV with time,lat,lon,speed_kmh,heading',
    )
    .option('--settings <json>', 'settings that differ from the defaults', '{}')
    .option('--json', 'print the result as JSON')
    .parse()
    .opts();

await runCommand(async () => {
    const result = await replayDrive({
        settings: await blaming('--settings', () =>
            readSettings(options.settings),
        ),
        fixes: await fromFile(options.drive, readDrive),
        hazards: await fromFile(options.hazards, readHazards),
    });

    console.log(options.json ? JSON.stringify(result) : describe(result));
});

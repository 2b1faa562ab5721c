import { Option, program } from 'commander';
import { publishCountry } from '../functions/packs/publish-country.js';
import { toIso } from '../functions/shared/time.js';
import { countryOption } from './country-option.js';
import { describePublication } from './describe-publication.js';
import { readList } from './formats/read-list.js';
import { readText } from './formats/read-text.js';
import { DIALECTS } from './formats/speedcam-dialects.js';
import { importList } from './importing/import-list.js';
import { listNameOf, toListName } from './importing/list-name.js';
import { asNew } from './importing/merge-hazard.js';
import { formatCount } from './limits.js';
import { createProgress } from './progress.js';
import { runCommand } from './run-command.js';
import { userPath } from './user-path.js';
import { withProject } from './with-project.js';

const options = program
    .name('npm run import --')
    .description("Imports a camera list and publishes the country's pack.")
    .argument('<file>', 'a list, or a corrected export', userPath)
    .addOption(countryOption().makeOptionMandatory())
    .addOption(
        new Option('--dialect <name>', 'of a SpeedCam file').choices(
            Object.keys(DIALECTS),
        ),
    )
    .option('--encoding <name>', 'such as windows-1251', 'utf-8')
    .option(
        '--list <name>',
        "the list that this file updates (default: the file's name without dates)",
        toListName,
    )
    .option('--yes', 'go ahead even if over a fifth of the list is removed')
    .option('--dry-run', 'only read the file; needs no server')
    .option('--json', 'print the result as JSON')
    .parse()
    .opts();
const [file] = program.processedArgs;
const { country } = options;
const progress = createProgress();

async function readFileAsList() {
    const list = readList(await readText(file, options.encoding), options);

    progress(
        'Read',
        list.hazards.length,
        list.hazards.length + list.skipped.length,
    );

    return list;
}

function print(result, counts, ...notes) {
    if (options.json) return console.log(JSON.stringify(result));

    const totals = Object.entries({ ...counts, skipped: result.skipped.length })
        .map(([name, count]) => `${formatCount(count)} ${name}`)
        .join(', ');

    console.log(
        [
            ...result.skipped.map(
                ({ reason, where }) => `Skipped ${where}: ${reason}`,
            ),
            ...notes.filter(Boolean),
            `${totals}.`,
        ].join('\n'),
    );
}

async function runDry() {
    const { hazards, skipped } = await readFileAsList();
    const nowIso = toIso(Date.now());

    print(
        { hazards: hazards.map((hazard) => asNew(hazard, nowIso)), skipped },
        { read: hazards.length },
        'A dry run: nothing was written.',
    );
}

async function store(services) {
    const list = await readFileAsList();

    return {
        ...(await importList(services, list, {
            country,
            isConfirmed: options.yes,
            name: options.list ?? listNameOf(file),
            progress,
        })),
        skipped: list.skipped,
    };
}

async function runForReal(services) {
    const result = await store(services);
    const { added, changed, kept, list, removed, unlisted } = result;

    progress('Publishing');

    const pack = await publishCountry(services, country);

    print(
        { ...result, pack },
        { added, changed, removed },
        list && `Imported as the list "${list}".`,
        kept &&
            `Staff corrections kept in place of the list's changes: ${formatCount(kept)}.`,
        unlisted &&
            `Hazards with no row in this file: ${formatCount(unlisted)}. They stay; to remove one, write "yes" in its "remove" cell.`,
        describePublication({ country, ...pack }),
    );
}

await runCommand(() => (options.dryRun ? runDry() : withProject(runForReal)));

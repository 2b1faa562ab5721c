import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { program } from 'commander';
import { streamStoredHazards } from '../functions/packs/stored-hazards.js';
import { countryOption } from './country-option.js';
import { SHEET_HEADER, toSheetLine } from './formats/write-sheet.js';
import { formatCount } from './limits.js';
import { createProgress } from './progress.js';
import { runCommand } from './run-command.js';
import { userPath } from './user-path.js';
import { withProject } from './with-project.js';

const { country, json } = program
    .name('npm run export --')
    .description(
        "Writes a country's hazards as a CSV to correct and import again.",
    )
    .argument('[file]', 'a new file; without one, standard output', userPath)
    .addOption(countryOption().makeOptionMandatory())
    .option('--json', 'with a file, print the result as JSON')
    .parse()
    .opts();
const [file] = program.processedArgs;
let hazardCount = 0;

async function* sheetLines({ db }) {
    const progress = createProgress();

    yield SHEET_HEADER;

    for await (const { hazard } of streamStoredHazards(db, country)) {
        progress('Exporting', hazardCount);
        hazardCount += 1;
        yield toSheetLine(hazard);
    }
}

async function saveSheet(services) {
    const draft = `${file}.part`;

    if (existsSync(file)) {
        throw new Error(
            `${file} already exists and may hold corrections: name a new file.`,
        );
    }

    try {
        await pipeline(sheetLines(services), createWriteStream(draft));
        await rename(draft, file);
    } finally {
        await rm(draft, { force: true });
    }

    console.log(
        json
            ? JSON.stringify({ file, hazardCount })
            : `Hazards written to ${file}: ${formatCount(hazardCount)}.`,
    );
}

function printSheet(services) {
    if (json) throw new Error('With --json, name a file for the CSV.');

    return pipeline(sheetLines(services), process.stdout);
}

await runCommand(() => withProject(file ? saveSheet : printSheet));

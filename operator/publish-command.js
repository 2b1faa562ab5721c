import { program } from 'commander';
import { publishAll } from '../functions/packs/publish-all.js';
import { countryOption } from './country-option.js';
import { describePublication } from './describe-publication.js';
import { runCommand } from './run-command.js';
import { withProject } from './with-project.js';

const { country, json } = program
    .name('npm run publish-packs --')
    .description('Publishes each country whose hazards have changed.')
    .addOption(countryOption())
    .option('--json', 'print the result as JSON')
    .parse()
    .opts();

await runCommand(async () => {
    const publications = [];

    await withProject((services) =>
        publishAll(services, {
            countries: country && [country],
            onPublished(publication) {
                publications.push(publication);
                (json ? console.error : console.log)(
                    describePublication(publication),
                );
            },
        }),
    );

    if (json) console.log(JSON.stringify(publications));
});

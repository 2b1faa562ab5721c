import { createTurns } from '../create-turns.js';

/**
 * JSON files that survive a kill at any moment with their old or their new content.
 *
 * `files` is the device's folder: `read(name)` (null when missing), `write(name, text)`, `move(from, to)`,
 * `exists(name)`, `remove(name)`. A `kind` is `{format, schema, migrations?}`, where `migrations[n]` turns
 * data of format n into format n + 1.
 */
export function createStorage({ clock, files, onDamage }) {
    const turns = new Map();

    function inTurn(name, work) {
        if (!turns.has(name)) turns.set(name, createTurns());

        return turns.get(name)(work);
    }

    function decode(text, { format, migrations, schema }) {
        const saved = JSON.parse(text);
        let { data } = saved;

        if (!(saved.format <= format)) {
            throw new Error(`Format ${saved.format} is unknown.`);
        }

        for (let from = saved.format; from < format; from += 1) {
            data = migrations[from](data);
        }

        return schema ? schema.parse(data) : data;
    }

    async function setAside(name) {
        await files.move(
            name,
            `damaged/${clock.now()}-${name.replaceAll('/', '-')}`,
        );
        onDamage(name);
    }

    async function readCopy(name, kind) {
        const text = await files.read(name);

        if (text === null) return null;

        try {
            return decode(text, kind);
        } catch {
            await setAside(name);

            return null;
        }
    }

    /** The saved data, or null. A damaged file is set aside and reported, and its backup opens instead. */
    function load(name, kind) {
        return inTurn(
            name,
            async () =>
                (await readCopy(name, kind)) ?? readCopy(`${name}.old`, kind),
        );
    }

    function save(name, { format }, data) {
        return inTurn(name, async () => {
            await files.write(`${name}.new`, JSON.stringify({ format, data }));

            if (await files.exists(name)) {
                await files.remove(`${name}.old`);
                await files.move(name, `${name}.old`);
            }

            await files.move(`${name}.new`, name);
        });
    }

    function remove(name) {
        return inTurn(name, async () => {
            for (const copy of [`${name}.old`, `${name}.new`, name]) {
                await files.remove(copy);
            }
        });
    }

    return { load, remove, save };
}

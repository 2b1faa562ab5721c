const SCHEME = 'memory:';

/** The files service over a Map from name to text or Blob, with the phone's refusal to move onto a file. */
export function createMemoryFiles(contents = new Map()) {
    const namesUnder = (folder) =>
        [...contents.keys()].filter((name) => name.startsWith(`${folder}/`));

    async function move(from, to) {
        if (!contents.has(from) || contents.has(to)) {
            throw new Error(`Cannot move ${from} to ${to}.`);
        }

        contents.set(to, contents.get(from)).delete(from);
    }

    return {
        adopt: (uri, name) => move(uri.replace(SCHEME, ''), name),
        contents,
        exists: async (name) => contents.has(name),
        freeBytes: async () => 64 * 1024 ** 3,
        async list(folder) {
            const names = new Set(
                namesUnder(folder).map(
                    (name) => name.slice(folder.length + 1).split('/')[0],
                ),
            );

            return [...names].map((name) => {
                const content = contents.get(`${folder}/${name}`);

                return {
                    name,
                    sizeBytes: content?.size ?? content?.length ?? null,
                };
            });
        },
        move,
        read: async (name) => contents.get(name) ?? null,
        async remove(name) {
            if (contents.delete(name) || /\.\w+$/.test(name)) return;

            for (const each of namesUnder(name)) contents.delete(each);
        },
        uri: async (name) => `${SCHEME}${name}`,
        write: async (name, text) => void contents.set(name, text),
    };
}

import { Directory, File, Paths } from 'expo-file-system';

const DATA_FOLDER = 'farbeam';

// iOS moves the app's container between updates, so only names relative to this folder are ever stored.
function fileAt(name) {
    return new File(Paths.document, DATA_FOLDER, name);
}

function folderAt(name) {
    return new Directory(Paths.document, DATA_FOLDER, name);
}

function placeFor(name) {
    const file = fileAt(name);

    file.parentDirectory.create({ idempotent: true, intermediates: true });

    return file;
}

export const phoneFiles = {
    /** Moves a file from elsewhere on the phone, such as the camera's cache, into our folder. */
    adopt: async (uri, name) => new File(uri).move(placeFor(name)),
    exists: async (name) => fileAt(name).exists,
    freeBytes: async () => Paths.availableDiskSpace,
    async list(name) {
        const folder = folderAt(name);

        if (!folder.exists) return [];

        // A folder's size would be summed over everything in it.
        return folder.list().map((entry) => ({
            name: entry.name,
            sizeBytes: entry instanceof File ? entry.size : null,
        }));
    },
    move: async (from, to) => fileAt(from).move(placeFor(to)),
    async read(name) {
        const file = fileAt(name);

        return file.exists ? file.text() : null;
    },
    async remove(name) {
        // iOS refuses even to construct a File at a folder's path.
        const { exists, isDirectory } = Paths.info(
            Paths.join(Paths.document, DATA_FOLDER, name),
        );

        if (exists) (isDirectory ? folderAt(name) : fileAt(name)).delete();
    },
    uri: async (name) => fileAt(name).uri,
    write: async (name, text) => placeFor(name).write(text),
};

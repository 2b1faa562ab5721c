import { createTurns } from '../expo/lib/create-turns.js';
import {
    clipsOverCap,
    extensionOf,
    newestFirst,
} from '../expo/lib/dashcam/clip-rules.js';

const CLIPS = 'clips';
const INCOMING = 'clips/incoming';
const MARKS = 'clips/protected';
const MARK_SUFFIX = '.keep';
const CLIP_NAME =
    /^([\d-]{10})T(\d\d-\d\d-[\d.]+Z)_(\d+)s_([^_]+)(?:_([^_]+))?\.\w+$/;

function nameClip({ durationS, id, startedAt, tripId }, extension) {
    const parts = [startedAt.replaceAll(':', '-'), `${durationS}s`, id, tripId];

    return `${parts.filter(Boolean).join('_')}.${extension}`;
}

function markOf(id) {
    return `${MARKS}/${id}${MARK_SUFFIX}`;
}

/**
 * The MediaStore over the app's own folder. A clip's details are in its file's name and its protection is an empty
 * file, so every change is a single step that a kill cannot tear, and no damaged record can expose a protected clip.
 */
export function createLocalMediaStore({ files, getCapBytes }) {
    const inClipTurn = createTurns();
    const inMarkTurn = createTurns();
    const clips = new Map();
    const protectedIds = new Set();
    let loading = null;

    function note({ name, sizeBytes }) {
        const [, day, time, durationS, id, tripId = null] =
            name.match(CLIP_NAME) ?? [];

        if (!id) return;

        clips.set(id, {
            durationS: Number(durationS),
            fileUri: `${CLIPS}/${name}`,
            id,
            protected: protectedIds.has(id),
            sizeBytes,
            startedAt: `${day}T${time.replaceAll('-', ':')}`,
            tripId,
        });
    }

    function noteProtection(id, isProtected) {
        protectedIds[isProtected ? 'add' : 'delete'](id);

        if (clips.has(id)) {
            clips.set(id, { ...clips.get(id), protected: isProtected });
        }
    }

    // A new file is measured in a folder of its own, because listing all the others blocks JavaScript.
    async function admitIncoming() {
        for (const file of await files.list(INCOMING)) {
            await files.move(
                `${INCOMING}/${file.name}`,
                `${CLIPS}/${file.name}`,
            );
            note(file);
        }
    }

    async function readFolder() {
        for (const { name } of await files.list(MARKS)) {
            protectedIds.add(name.replace(MARK_SUFFIX, ''));
        }

        (await files.list(CLIPS)).forEach(note);
        await admitIncoming();
    }

    function load() {
        loading ??= readFolder().catch((error) => {
            loading = null;

            throw error;
        });

        return loading;
    }

    async function remove(id) {
        if (clips.has(id)) await files.remove(clips.get(id).fileUri);

        clips.delete(id);

        if (protectedIds.delete(id)) await files.remove(markOf(id));
    }

    async function enforceCap() {
        for (const { id } of clipsOverCap([...clips.values()], getCapBytes())) {
            // The driver may protect a clip while older ones are being deleted.
            if (protectedIds.has(id)) return enforceCap();

            await remove(id);
        }
    }

    async function protect(id, isProtected = true) {
        const wasProtected = protectedIds.has(id);

        noteProtection(id, isProtected || wasProtected);

        try {
            await (isProtected
                ? files.write(markOf(id), '')
                : files.remove(markOf(id)));
            noteProtection(id, isProtected);
        } catch (error) {
            noteProtection(id, wasProtected);

            throw error;
        }
    }

    async function save(uri, take) {
        await files.adopt(
            uri,
            `${INCOMING}/${nameClip(take, extensionOf(uri))}`,
        );
        await admitIncoming();
        await enforceCap();
    }

    function queued(inTurn, work) {
        return (...parameters) =>
            inTurn(() => load().then(() => work(...parameters)));
    }

    return {
        delete: queued(inClipTurn, remove),
        enforceCap: queued(inClipTurn, enforceCap),
        list: () => load().then(() => newestFirst([...clips.values()])),
        protect: queued(inMarkTurn, protect),
        save: queued(inClipTurn, save),
    };
}

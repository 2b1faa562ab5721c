/**
 * @typedef {object} Clip
 * @property {string} id
 * @property {string | null} tripId
 * @property {string} fileUri Relative to the app's folder, which iOS moves between updates. `files.uri` resolves it.
 * @property {string} startedAt
 * @property {number} durationS
 * @property {number} sizeBytes
 * @property {boolean} protected
 */

/**
 * Where clips are kept. An entry point hands in `createMediaStore({files, getCapBytes})`, which builds one.
 *
 * @typedef {object} MediaStore
 * @property {(uri: string, take: Pick<Clip, 'id' | 'tripId' | 'startedAt' | 'durationS'>) => Promise<void>} save
 *   Takes over a recorded file, then enforces the cap.
 * @property {() => Promise<Clip[]>} list Newest first.
 * @property {(id: string) => Promise<void>} delete Deletes a clip even if it is protected.
 * @property {(id: string, isProtected?: boolean) => Promise<void>} protect
 *   Waits for no save, and also takes the id of a clip that is still being recorded or saved.
 * @property {() => Promise<void>} enforceCap For when the cap has been lowered.
 */

export {};

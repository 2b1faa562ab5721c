/** What the map draws of an opened chunk from far away. */
export function summariseChunk({ count }) {
    return { count };
}

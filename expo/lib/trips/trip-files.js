// A trip is a folder of numbered blocks, `3.json`. The block being recorded exists as small pieces,
// `3-0.piece`, `3-1.piece` and so on, so a kill costs seconds and no byte is written more than twice.
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { decodeBlock, encodeBlock } from './track-block.js';

const TRIPS_FOLDER = 'trips';
const BLOCK = {
    format: 1,
    schema: z.object({
        notes: z.instanceof(Array),
        points: z.instanceof(Array),
    }),
};

export function createTripFiles({ files, storage }) {
    const folderOf = (tripId) => `${TRIPS_FOLDER}/${tripId}`;
    const blockName = ({ index, tripId }) =>
        `${folderOf(tripId)}/${index}.json`;
    const pieceName = ({ index, tripId }, piece) =>
        `${folderOf(tripId)}/${index}-${piece}.piece`;

    async function readPiece(name) {
        const text = await files.read(name);

        try {
            return decodeBlock(JSON.parse(text).data);
        } catch {
            // The piece that a kill tore in half.
            return [];
        }
    }

    async function readBlock(block, names) {
        const whole = await storage.load(blockName(block), BLOCK);

        if (whole) return decodeBlock(whole);

        const pieces = names
            .filter((name) => name.endsWith('.piece'))
            .map((_, piece) => readPiece(pieceName(block, piece)));

        return (await Promise.all(pieces)).flat();
    }

    /** Each block's records, by index. */
    async function readBlocks(tripId) {
        const names = (await files.list(folderOf(tripId))).map(
            ({ name }) => name,
        );
        const reading = Object.entries(
            groupBy(names, (name) => parseInt(name, 10)),
        ).map(async ([index, ofBlock]) => [
            index,
            await readBlock({ index, tripId }, ofBlock),
        ]);

        return Object.fromEntries(await Promise.all(reading));
    }

    async function writeBlock(block) {
        await storage.save(blockName(block), BLOCK, encodeBlock(block.records));

        for (let piece = 0; piece <= block.pieceCount; piece += 1) {
            await files.remove(pieceName(block, piece));
        }
    }

    return {
        listIds: async () =>
            (await files.list(TRIPS_FOLDER)).map(({ name }) => name),
        readBlocks,
        remove: (tripId) => files.remove(folderOf(tripId)),
        writeBlock,
        writePiece: (block, records) =>
            files.write(
                pieceName(block, block.pieceCount),
                JSON.stringify({
                    format: BLOCK.format,
                    data: encodeBlock(records),
                }),
            ),
    };
}

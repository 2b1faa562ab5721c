// A Firestore document holds at most 1 MiB.
const PART_BYTES = 900_000;

export async function writeBytes(document, bytes) {
    for (let index = 0; index * PART_BYTES < bytes.length; index += 1) {
        await document
            .collection('parts')
            .doc(String(index).padStart(3, '0'))
            .set({
                bytes: bytes.subarray(
                    index * PART_BYTES,
                    (index + 1) * PART_BYTES,
                ),
            });
    }
}

export async function readBytes(document) {
    const { docs } = await document.collection('parts').get();

    return Buffer.concat(docs.map((part) => part.get('bytes')));
}

import { File, Paths } from 'expo-file-system';
import { createStorage } from '../../storage/create-storage.js';
import { phoneFiles } from '../phone-files.js';
import { systemClock } from '../system-clock.js';

test('saving again and again replaces a file, in folders made on the way', async () => {
    const storage = createStorage({ clock: systemClock, files: phoneFiles });

    for (const count of [1, 2, 3]) {
        await storage.save('a/b/count.json', { format: 1 }, count);
    }

    expect(await storage.load('a/b/count.json', { format: 1 })).toBe(3);
    expect(await phoneFiles.list('a')).toEqual([
        { name: 'b', sizeBytes: null },
    ]);

    await phoneFiles.remove('a');
    expect(await storage.load('a/b/count.json', { format: 1 })).toBeNull();
});

test('what is missing reads as nothing and can be removed', async () => {
    await phoneFiles.remove('missing/file');

    expect([
        await phoneFiles.read('missing/file'),
        await phoneFiles.list('missing'),
    ]).toEqual([null, []]);
});

test('a file from the cache is moved into our folder', async () => {
    new File(Paths.cache, 'take.mov').write('video');
    await phoneFiles.adopt(
        new File(Paths.cache, 'take.mov').uri,
        'clips/take.mov',
    );

    expect(await phoneFiles.list('clips')).toEqual([
        { name: 'take.mov', sizeBytes: 5 },
    ]);
    expect(new File(Paths.cache, 'take.mov').exists).toBe(false);
});

// Draws the app's icon and sounds into expo/assets: node dev/assets/draw-assets.js
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PALETTES } from '../../expo/components/design-system/theme.js';

const ASSETS = join(import.meta.dirname, '../../expo/assets');
const SAMPLE_RATE = 16_000;

// A dashboard's high-beam lamp, whose beams form an F.
const MARK = `
    <path d="M44 29a21 21 0 0 0 0 42c3 0 4-9 4-21s-1-21-4-21z" fill="#fff"/>
    <path d="M57 33h24M57 50h16M57 67h2" fill="none" stroke="${PALETTES.dark.accent}" stroke-linecap="round" stroke-width="8"/>`;
const BACKGROUND = `
    <radialGradient id="glow" cx="0.8" cy="0.3" r="0.9"><stop stop-color="#0E4E57"/><stop offset="1" stop-color="#061C20"/></radialGradient>
    <rect width="100" height="100" fill="url(#glow)"/>`;

function png(body, viewBox, size) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;

    return new Resvg(svg, { fitTo: { mode: 'width', value: size } })
        .render()
        .asPng();
}

function wav(seconds, levelAt) {
    const samples = Int16Array.from(
        { length: seconds * SAMPLE_RATE },
        (_, index) => levelAt(index / SAMPLE_RATE) * 32_767,
    );
    const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);

    return Buffer.concat([
        Buffer.from('RIFF'),
        words(36 + samples.byteLength),
        Buffer.from('WAVEfmt '),
        // PCM, one channel, 16 bits.
        words(16, 0x0001_0001, SAMPLE_RATE, SAMPLE_RATE * 2, 0x0010_0002),
        Buffer.from('data'),
        words(samples.byteLength),
        Buffer.from(samples.buffer),
    ]);
}

function twoNotes(time) {
    return (
        0.8 *
        Math.sin(2 * Math.PI * (time < 0.3 ? 880 : 1175) * time) *
        Math.sqrt(Math.abs(Math.sin((Math.PI * time) / 0.3)))
    );
}

const FILES = {
    'images/icon-small.png': png(BACKGROUND + MARK, '0 0 100 100', 144),
    'images/icon.png': png(BACKGROUND + MARK, '0 0 100 100', 1024),
    'images/mark.png': png(MARK, '-16 -20 140 140', 1024),
    'images/notification.png': png(MARK, '20 16 68 68', 96),
    'sounds/silence.wav': wav(1, () => 0),
    'sounds/tone.wav': wav(0.6, twoNotes),
};

for (const [name, bytes] of Object.entries(FILES)) {
    await writeFile(join(ASSETS, name), bytes);
}

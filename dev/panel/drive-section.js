import { upperFirst } from 'es-toolkit';
import { useState, useSyncExternalStore } from 'react';
import { readDrive } from '../replay/read-drive.js';
import { buildSampleDrives } from '../samples/sample-drives.js';
import { placeSampleReport } from '../samples/sample-report.js';
import { Choice, PanelSection, useObserved } from './panel-parts.js';

const RATES = { 1: '1×', 4: '4×', 16: '16×', 50: '50×' };

export function DriveSection({ app }) {
    const { player, store } = app;
    const { playing, rate, share } = useObserved(player);
    const region = useSyncExternalStore(
        store.subscribe,
        () => store.getState().settings.region,
    );
    const [error, setError] = useState(null);

    function attempt(work) {
        setError(null);
        work().catch(({ message }) => setError(message));
    }

    async function playSample(name) {
        const { fixes, marks } = buildSampleDrives(region)[name];

        await Promise.all([
            player.play(fixes, name),
            marks.report && placeSampleReport(app, marks.report),
        ]);
    }

    async function playFile({ target }) {
        const text = await target.files[0].text();

        target.value = '';
        await player.play(readDrive(text), 'file');
    }

    return (
        <PanelSection title="Play a drive">
            <p>
                {region
                    ? 'The roads and hazards are generated samples, not real cameras.'
                    : 'Finish the four steps on the phone, then play a drive.'}
            </p>
            <div className="buttons">
                {['city', 'motorway', 'tunnel', 'commute'].map((name) => (
                    <button
                        aria-pressed={playing?.name === name}
                        disabled={!region}
                        key={name}
                        onClick={() => attempt(() => playSample(name))}
                    >
                        {upperFirst(name)}
                    </button>
                ))}
                <button disabled={!playing} onClick={player.stop}>
                    Stop
                </button>
                <button disabled={!region} onClick={() => player.wait(310)}>
                    Park for 5 minutes
                </button>
            </div>
            <progress aria-label="Progress of the drive" value={share} />
            <Choice
                label="Speed"
                onChange={(value) => player.set({ rate: Number(value) })}
                options={RATES}
                value={rate}
            />
            <label>
                GPX or CSV
                <input
                    accept=".gpx,.csv"
                    disabled={!region}
                    onChange={(event) => attempt(() => playFile(event))}
                    type="file"
                />
            </label>
            {error && <p role="alert">{error}</p>}
        </PanelSection>
    );
}

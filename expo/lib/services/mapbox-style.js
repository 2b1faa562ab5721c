import { useEffect, useState } from 'react';

const STYLE_URLS = {
    dark: 'mapbox://styles/mapbox/dark-v11',
    light: 'mapbox://styles/mapbox/streets-v12',
};
// Android never reports a loading error, so only waiting tells. A cached style loads at once.
const ONLINE_WAIT_MS = 8000;
const OFFLINE_WAIT_MS = 2500;

/**
 * The style props of a Mapbox map. Until a style has loaded none of our layers draw, so one that fails or
 * stalls gives way to a plain background. A change of connection or scheme tries the real one again.
 */
export function useMapboxStyle({ background, clock, isOnline, scheme }) {
    const attempt = `${scheme} ${isOnline}`;
    const [loadedScheme, setLoadedScheme] = useState(null);
    const [failedAttempt, setFailedAttempt] = useState(null);
    const hasFailed = failedAttempt === attempt;
    const isLoading = !hasFailed && loadedScheme !== scheme;

    if (failedAttempt !== null && !hasFailed) {
        setFailedAttempt(null);
        setLoadedScheme(null);
    }

    useEffect(() => {
        if (!isLoading) return undefined;

        return clock.after(isOnline ? ONLINE_WAIT_MS : OFFLINE_WAIT_MS, () =>
            setFailedAttempt(attempt),
        );
    }, [attempt, clock, isLoading, isOnline]);

    if (hasFailed) {
        return {
            styleJSON: JSON.stringify({
                layers: [
                    {
                        id: 'background',
                        paint: { 'background-color': background },
                        type: 'background',
                    },
                ],
                sources: {},
                version: 8,
            }),
        };
    }

    return {
        onDidFinishLoadingStyle: () => setLoadedScheme(scheme),
        // Each missing tile of a usable map is reported too.
        onMapLoadingError: () => isLoading && setFailedAttempt(attempt),
        styleURL: STYLE_URLS[scheme],
    };
}

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { once } from 'es-toolkit';
import { MapboxMap } from './mapbox-map.js';
import { MapboxSource } from './mapbox-source.js';

/** The phone's map, or null without a token: Mapbox can crash natively when it has none. */
export function createMapboxView(token) {
    if (!token) return null;

    // Not before the first map is shown: on Android, switching telemetry off builds a map view.
    const prepare = once(async () => {
        await setAccessToken(token);
        setTelemetryEnabled(false);
    });

    function MapboxView(props) {
        return <MapboxMap prepare={prepare} {...props} />;
    }

    return Object.assign(MapboxView, { Source: MapboxSource });
}

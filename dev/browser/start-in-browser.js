import { startApp } from '../../expo/app/start-app.js';
import { switchWarnings } from '../../expo/lib/store/drive/drive-thunks.js';
import { LOOPBACK } from '../../test/emulator/project.js';
import { findDesk, showDesk } from '../panel/desk.js';
import { mountPanel } from '../panel/dev-panel.js';
import { SAMPLE_ORIGINS } from '../samples/sample-places.js';
import { devServerSettings } from '../server-settings.js';
import { createDrivePlayer } from '../simulator/drive-player.js';
import {
    createBrowserDevice,
    createBrowserServices,
} from './browser-services.js';

const DESK_QUERY = '(min-width: 1000px) and (min-height: 480px)';

export function startInBrowser() {
    const desk = findDesk();

    if (!desk && matchMedia(DESK_QUERY).matches) return showDesk();

    // Browser tests name their own emulators in `farbeamServer`.
    const server = {
        ...devServerSettings(location.hostname.replace('localhost', LOOPBACK)),
        ...window.farbeamServer,
    };
    const device = createBrowserDevice();
    const app = startApp(createBrowserServices(device, server));
    const { store, tools } = app;
    const player = createDrivePlayer({
        clock: tools.clock,
        device,
        getHome: () => SAMPLE_ORIGINS[store.getState().settings.region],
        // The app rightly distrusts a car that teleports, so GPS is restarted around the move.
        onTeleport: () =>
            [false, true].forEach((isOn) =>
                store.dispatch(switchWarnings(isOn)),
            ),
    });

    window.farbeam = { ...app, device, player, server };

    if (desk) mountPanel(desk, window.farbeam);
}

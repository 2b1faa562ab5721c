import '../global.css';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { shutDown } from '../lib/store/drive/drive-thunks.js';
import { launch } from '../lib/store/launch.js';
import { Providers } from './providers.js';
import { Shell } from './shell.js';

/** Every entry point starts the app here, with its own services. */
export function startApp(services) {
    const app = launch(services);
    const { store, tools } = app;
    let closing = null;

    // Android shuts its speech engine down with the activity, for as long as this JavaScript lives. Warnings
    // end there, and a new activity gets new JavaScript. A class, because Fast Refresh reruns effects.
    class Root extends Component {
        componentDidMount() {
            closing?.then(tools.system.restart);
        }

        componentWillUnmount() {
            closing = store.dispatch(shutDown());
        }

        render() {
            return (
                <Providers store={store} tools={tools}>
                    <Shell />
                </Providers>
            );
        }
    }

    SplashScreen.preventAutoHideAsync();
    registerRootComponent(Root);

    return app;
}

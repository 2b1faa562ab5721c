import { render } from '@testing-library/react-native';
import { Providers } from '../../expo/app/providers.js';

/** Renders a view inside the app's providers, over a phone from `startVirtualPhone`. */
export function renderOnPhone({ store, tools }, view) {
    return render(
        <Providers store={store} tools={tools}>
            {view}
        </Providers>,
    );
}

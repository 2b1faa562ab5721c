import { upperFirst } from 'es-toolkit';
import { refreshAccess } from '../../expo/lib/store/dashcam/dashcam-thunks.js';
import { Choice, PanelSection, useObserved } from './panel-parts.js';

const ANSWERS = {
    undetermined: 'Not asked yet',
    denied: 'Denied',
    granted: 'Allowed',
};

export function CameraSection({ app: { store, tools } }) {
    const { access } = tools.recorder;

    function change(name, answer) {
        access.set({ [name]: answer });
        store.dispatch(refreshAccess());
    }

    return (
        <PanelSection title="Dashcam">
            {Object.entries(useObserved(access)).map(([name, answer]) => (
                <Choice
                    key={name}
                    label={`${upperFirst(name)} permission`}
                    onChange={(value) => change(name, value)}
                    options={ANSWERS}
                    value={answer}
                />
            ))}
        </PanelSection>
    );
}

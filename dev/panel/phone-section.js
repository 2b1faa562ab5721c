import { useState } from 'react';
import { LANGUAGES } from '../../expo/lib/i18n/languages.js';
import { refreshDevice } from '../../expo/lib/store/device/device-thunks.js';
import { Choice, PanelSection, Toggle, useObserved } from './panel-parts.js';

const PERMISSIONS = {
    undetermined: 'Not asked yet',
    denied: 'Denied',
    approximate: 'Approximate',
    whileUsing: 'While using',
    always: 'Always',
};
const VOICES = {
    [LANGUAGES.join()]: 'All five',
    en: 'English only',
    ja: 'None of ours',
};

export function PhoneSection({ app: { device, store, tools }, frame }) {
    const { isInForeground, isLocationOn, isOnline, permission } =
        useObserved(device);
    const { captions } = tools.speech;
    const { voiceTags } = useObserved(captions);
    const [isLandscape, setIsLandscape] = useState(false);

    // As when the driver comes back from the system settings.
    function changeSetting(target, changes) {
        target.set(changes);
        store.dispatch(refreshDevice());
    }

    return (
        <PanelSection title="Phone">
            <div className="buttons">
                <Toggle
                    isOn={!isOnline}
                    label="Offline"
                    onChange={(isOn) => device.set({ isOnline: !isOn })}
                />
                <Toggle
                    isOn={!isInForeground}
                    label="Background"
                    onChange={(isOn) =>
                        device.set({
                            isInForeground: !frame.classList.toggle(
                                'background',
                                isOn,
                            ),
                        })
                    }
                />
                <Toggle
                    isOn={!isLocationOn}
                    label="Location off"
                    onChange={(isOn) =>
                        changeSetting(device, { isLocationOn: !isOn })
                    }
                />
                <Toggle
                    isOn={isLandscape}
                    label="Landscape"
                    onChange={(isOn) =>
                        setIsLandscape(
                            frame.classList.toggle('landscape', isOn),
                        )
                    }
                />
            </div>
            <Choice
                label="Location permission"
                onChange={(value) =>
                    changeSetting(device, {
                        permission: value,
                        willGrant: value === 'undetermined' ? 'always' : value,
                    })
                }
                options={PERMISSIONS}
                value={permission}
            />
            <Choice
                label="Installed voices"
                onChange={(value) =>
                    changeSetting(captions, { voiceTags: value.split(',') })
                }
                options={VOICES}
                value={voiceTags.join()}
            />
        </PanelSection>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectPermission } from '../../lib/store/device/device-slice.js';
import { askForLocation } from '../../lib/store/device/device-thunks.js';
import { useServices } from './use-services.js';

/** What to tell the driver about the location permission as it stands, and the one action that improves it. */
export function useLocationRemedy() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { system } = useServices();
    const { canAskAgain, level } = useSelector(selectPermission);
    const [fruitlessLevel, setFruitlessLevel] = useState(null);
    // iOS claims that it can ask, then shows no dialog, for approximate location and after "Allow once".
    const canAsk = canAskAgain && fruitlessLevel !== level;

    async function ask() {
        if (
            (await dispatch(
                askForLocation(
                    level === 'whileUsing' ? 'background' : 'foreground',
                ),
            )) === level
        ) {
            setFruitlessLevel(level);
        }
    }

    return {
        actionLabel: t(
            canAsk
                ? `location.allow${level === 'whileUsing' ? 'Always' : ''}`
                : 'openSettings',
        ),
        body: t(`location.${level}.body`),
        level,
        remedy: canAsk ? ask : () => system.openSettings(),
        title: t(`location.${level}.title`),
    };
}

import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccess } from '../../lib/store/dashcam/dashcam-selectors.js';
import {
    askForAccess,
    refreshAccess,
} from '../../lib/store/dashcam/dashcam-thunks.js';
import { Banner } from './banner.js';
import { useServices } from './use-services.js';

const GLYPHS = { camera: VideoOff, microphone: MicOff };

/** What to say while the `camera` or `microphone` is not allowed, and the action that helps. Otherwise null. */
export function useAccessRemedy(name) {
    const { t } = useTranslation('dashcam');
    const dispatch = useDispatch();
    const { system } = useServices();
    const access = useSelector((state) => selectAccess(state, name));
    const isDenied = access === 'denied';

    useEffect(() => void dispatch(refreshAccess()), [dispatch]);

    if (access === null || access === 'granted') return null;

    return {
        actionLabel: t(
            isDenied ? 'common:openSettings' : `access.${name}.allow`,
        ),
        body: t(`access.${name}.${access}.body`),
        isDenied,
        onAction: () =>
            isDenied ? system.openSettings() : dispatch(askForAccess(name)),
        title: t(`access.${name}.${access}.title`),
    };
}

export function AccessBanner({ name }) {
    const remedy = useAccessRemedy(name);

    return (
        remedy && (
            <Banner
                glyph={GLYPHS[name]}
                testID={`${name}-explainer`}
                {...remedy}
            />
        )
    );
}

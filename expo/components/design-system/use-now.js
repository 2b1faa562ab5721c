import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsInForeground } from '../../lib/store/device/device-slice.js';
import { useServices } from './use-services.js';

const REFRESH_MS = 30_000;

/** The time, for ages and staleness. The view renders again twice a minute, and when the app is reopened. */
export function useNow() {
    const { clock } = useServices();
    const [round, setRound] = useState(0);
    const isInForeground = useSelector(selectIsInForeground);

    useEffect(
        () =>
            isInForeground
                ? clock.after(REFRESH_MS, () => setRound(round + 1))
                : undefined,
        [clock, isInForeground, round],
    );

    return clock.now();
}

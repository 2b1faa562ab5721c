import { useEffect } from 'react';
import { useServices } from './use-services.js';

export function useKeepAwake(tag, isWanted) {
    const { system } = useServices();

    useEffect(
        () => (isWanted ? system.keepAwake(tag) : undefined),
        [isWanted, system, tag],
    );
}

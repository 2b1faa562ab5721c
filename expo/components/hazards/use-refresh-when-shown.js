import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUid } from '../../lib/store/community/account-slice.js';
import { selectQueuedItems } from '../../lib/store/community/outbox-slice.js';
import { selectIsOnline } from '../../lib/store/device/device-slice.js';
import { useIsShown } from '../design-system/use-is-shown.js';

/** Dispatches `load(argument)` as the screen comes into view, and again whenever the answer may have changed. */
export function useRefreshWhenShown(load, argument) {
    const dispatch = useDispatch();
    const isShown = useIsShown();
    const isOnline = useSelector(selectIsOnline);
    const uid = useSelector(selectUid);
    const queuedCount = useSelector(selectQueuedItems).length;

    useEffect(() => {
        if (isShown) dispatch(load(argument));
    }, [argument, dispatch, isOnline, isShown, load, queuedCount, uid]);
}

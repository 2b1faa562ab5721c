import { selectIsInForeground } from '../device/device-slice.js';

/**
 * Makes a `tick` of `startDueWork(tools)`. In the background Android lets a request finish only while the delivery
 * of a fix waits for it. In the foreground nothing needs to wait for the network.
 */
export function holdInBackground(startDueWork) {
    return () => (dispatch, getState, tools) => {
        const work = startDueWork(tools);

        return !selectIsInForeground(getState()) && work;
    };
}

import { metresBetween } from '@farbeam/functions/shared/geometry.js';

// Measuring in strides this long keeps jitter, standing or moving, from adding distance.
export const STRIDE_M = 30;

export function startOdometer(mark) {
    return { mark, markM: 0, totalM: 0 };
}

export function advanceOdometer({ mark, markM, totalM }, point) {
    if (point.link === 'jump') return { mark: point, markM: totalM, totalM };

    const strideM = metresBetween(mark, point);

    return strideM < STRIDE_M
        ? { mark, markM, totalM: markM + strideM }
        : { mark: point, markM: markM + strideM, totalM: markM + strideM };
}

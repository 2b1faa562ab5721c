import { REGION } from '../../functions/region.js';

export const PROJECT_ID = 'demo-farbeam';
export const LOOPBACK = '127.0.0.1';

export function functionsUrlAt(port, host = LOOPBACK) {
    return `http://${host}:${port}/${PROJECT_ID}/${REGION}`;
}

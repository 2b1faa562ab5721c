import { connectFirebase } from './connect-firebase.js';
import { createFunctions } from './create-functions.js';

export const { getPack, publishPacks } = createFunctions(connectFirebase());

import { connectFirebase } from '../../functions/connect-firebase.js';
import { createFunctions } from '../../functions/create-functions.js';

export const { getPack, publishPacks } = createFunctions(connectFirebase());

import { connectFirebase } from './connect-firebase.js';
import { createFunctions } from './create-functions.js';

export const {
    cleanUp,
    codeChannels,
    deleteAccount,
    getPack,
    getProfile,
    leaderboard,
    publishPacks,
    realtime,
    renameProfile,
    requestCode,
    sendFeedback,
    submitReport,
    verifyCode,
    vote,
} = createFunctions({
    ...connectFirebase(),
    mailSender: null,
    smsSender: null,
});

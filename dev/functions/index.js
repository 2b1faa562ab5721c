import { onRequest } from 'firebase-functions/https';
import { connectFirebase } from '../../functions/connect-firebase.js';
import { createFunctions } from '../../functions/create-functions.js';
import { inboxSender, readInbox } from './inbox.js';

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
    mailSender: inboxSender,
    smsSender: inboxSender,
});

export const devInbox = onRequest(async (request, response) => {
    response.json(await readInbox());
});

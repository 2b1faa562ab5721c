import { mapValues } from 'es-toolkit';
import { createDeleteAccount } from './accounts/delete-account.js';
import { createGetProfile, createRenameProfile } from './accounts/profiles.js';
import { createLeaderboard } from './accounts/rating.js';
import { createSendFeedback } from './feedback/send-feedback.js';
import { serveCall } from './http/serve-call.js';
import { createGetPack } from './packs/get-pack.js';
import { createRealtime } from './reports/realtime.js';
import { createSubmitReport } from './reports/submit-report.js';
import { createVote } from './reports/vote.js';
import {
    createCodeChannels,
    createRequestCode,
    createVerifyCode,
} from './sign-in/code-calls.js';

const CALLS = {
    codeChannels: createCodeChannels,
    deleteAccount: createDeleteAccount,
    getPack: createGetPack,
    getProfile: createGetProfile,
    leaderboard: createLeaderboard,
    realtime: createRealtime,
    renameProfile: createRenameProfile,
    requestCode: createRequestCode,
    sendFeedback: createSendFeedback,
    submitReport: createSubmitReport,
    verifyCode: createVerifyCode,
    vote: createVote,
};

/** Every call as a plain `(request, response)` handler, from `{auth, db, now, mailSender?, smsSender?}`. */
export function createHandlers(services) {
    return mapValues(CALLS, (createCall) =>
        serveCall(createCall(services), services),
    );
}

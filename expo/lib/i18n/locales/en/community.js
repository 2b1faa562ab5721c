export const community = {
    about: {
        borders: {
            body: 'country-coder, from the Rapid editor project, under the ISC licence.',
            title: 'Country borders',
        },
        design: {
            body: 'Onest, Chivo Mono and JetBrains Mono under the SIL Open Font License, Lucide under the ISC licence.',
            title: 'Type and icons',
        },
        hazards: {
            body: 'Kept by our staff and reported by drivers. May include data ©\u00A0OpenStreetMap contributors, under the ODbL.',
            title: 'Cameras and hazards',
        },
        label: 'About',
        map: {
            body: '©\u00A0Mapbox, ©\u00A0OpenStreetMap contributors.',
            title: 'Map',
        },
        privacy: 'Privacy',
    },
    errors: {
        'already-voted': 'You have already voted on this.',
        disabled: 'This account is blocked. Write to us from More.',
        'email-taken':
            'This address already has an account. Sign in, or reset its password.',
        expired: 'The report expired before it could be sent.',
        invalid: 'The server did not accept these details.',
        'no-position':
            'A report needs your position. Keep warnings on and wait for GPS.',
        'not-found': 'That hazard is gone, so your vote was not counted.',
        offline:
            'No connection, or it is too slow. Try again when you are online.',
        'one-a-minute': 'You can report once a minute. Try again shortly.',
        'own-report': 'You cannot vote on your own report.',
        'reports-off': 'Community reports are switched off in this country.',
        server: 'The server is not answering. Try again later.',
        'too-large': 'This is too long to send.',
        'too-soon': 'Too many attempts. Wait a while, then try again.',
        unauthenticated: 'Your sign-in has ended. Sign in again.',
        uncovered: 'Reports work only in the countries that Farbeam covers.',
        'weak-password': 'This password is too easy to guess. Choose another.',
        'wrong-code':
            'The code is wrong or no longer valid. Check it, or ask for a new one.',
        'wrong-password': 'The e-mail address or password is wrong.',
    },
    feedback: {
        contact: 'How to reach you (optional)',
        contactError: 'Use at most {{max}} characters.',
        contactHint: 'E-mail or phone',
        history: 'Your messages',
        label: 'Feedback',
        message: 'Message',
        messageError: 'Write between {{min}} and {{max}} characters.',
        send: 'Send',
        thanks: 'Thank you for your feedback.',
        topic: 'Topic',
        topics: { complaint: 'Complaint', idea: 'Idea', question: 'Question' },
    },
    notices: {
        'report-confirmed': 'Your report was confirmed.',
        'report-hidden':
            'Your report was hidden: other drivers did not see it.',
    },
    outbox: {
        confirm: 'You confirmed',
        dismiss: 'You dismissed',
        report: 'You reported',
        states: { queued: 'Queued', rejected: 'Rejected', sent: 'Sent' },
    },
    rating: {
        empty: {
            body: 'Report a police post or a mobile camera to take first place.',
            title: 'No points yet',
        },
        failed: 'The rating did not load',
        label: 'Community',
        period: 'Period',
        periods: { 'all-time': 'All time', weekly: 'This week' },
        place: 'Your place',
        points: 'Your points',
        rules: 'A report earns 1 point, and 1 more for each confirmation. A hidden report costs 2.',
        signIn: 'Earn points with your own reports',
        you: 'You',
    },
    report: {
        action: 'Report',
        done: 'Done',
        queued: {
            body: 'It is saved, and goes out as soon as it can.',
            title: 'Report queued',
        },
        rejected: { title: 'Report rejected' },
        sent: {
            body: 'Thank you. Drivers behind you will be warned.',
            title: 'Report sent',
        },
        signIn: {
            body: 'Reports and votes need an account. Other drivers never see who made them.',
            title: 'Sign in to report',
        },
        subtitle: 'Here, in your direction of travel',
    },
    stillThere: {
        confirm: 'Yes',
        dismiss: 'No',
        thanks: 'Thank you for your answer.',
        title: 'Still there?',
    },
    votes: {
        confirm: 'Confirm',
        dismiss: 'Dismiss',
        own: 'You reported this, so the votes are up to others.',
        queued: 'Your vote is saved, and goes out as soon as it can.',
        sent: 'Your vote is counted.',
        sent_official: 'Your vote went to the staff who keep the database.',
        signIn: 'Sign in to vote',
    },
};

export const account = {
    activity: {
        empty: 'Your reports and votes appear here. Tap Report on Drive when you pass a police post or a mobile camera.',
        label: 'Reports and votes',
    },
    address: {
        either: {
            error: 'Enter an e-mail address, or a phone number from one of Farbeam’s countries starting with +.',
            label: 'E-mail or phone',
        },
        mail: {
            error: 'Enter an e-mail address, such as name@example.com.',
            label: 'E-mail',
        },
        sms: {
            error: 'Enter a phone number from one of Farbeam’s countries, starting with +.',
            label: 'Phone',
        },
    },
    back: 'Back to sign-in',
    code: {
        again: 'Ask for a new code',
        body: 'We send you a code that works once. You need no password.',
        error: 'Enter the {{digits}} digits of the code.',
        label: 'Code',
        passwordRemoved:
            'For safety, the old password no longer works. Reset it if you want one.',
        send: 'Send the code',
        sent: 'Enter the code that we sent to {{address}}.',
        title: 'Sign in with a code',
    },
    deletion: {
        action: 'Delete account',
        body: 'Your sign-in, name and rating are removed for good, and nothing you sent stays linked to you. Trips and clips stay on this phone.',
        done: 'Your account is deleted.',
        title: 'Delete your account?',
    },
    drawerHint: 'To report and vote',
    intro: {
        body: 'Sign in to report police posts and mobile cameras. Warnings work without an account.',
        title: 'Warn other drivers',
    },
    mode: 'Sign in or create an account',
    name: {
        change: 'Change your name',
        error: 'Use {{min}} to {{max}} visible characters.',
        label: 'Name shown in the rating',
    },
    offline: 'You are offline. Reports and votes wait on the phone.',
    password: 'Password',
    rating: 'Rating',
    reports: 'Reports',
    reset: {
        body: 'We e-mail you a link to choose a new password.',
        send: 'Send the link',
        sent: 'If {{email}} has an account, the link is on its way.',
        title: 'Forgot your password?',
    },
    signIn: { action: 'Sign in', passwordError: 'Enter your password.' },
    signOut: 'Sign out',
    signUp: {
        action: 'Create account',
        passwordError: 'Use at least {{min}} characters.',
    },
    signedIn: 'Signed in',
    signedInAs: 'Signed in as',
    slow: 'This is taking longer than usual. Warnings go on meanwhile.',
};

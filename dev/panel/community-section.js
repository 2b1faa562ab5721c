import { lowerCase, noop, upperFirst } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { PUSH_KINDS } from '../../expo/lib/services/push-service.js';
import { fetchInbox, followResetLink } from '../stand-ins/dev-inbox.js';
import { PanelSection, useObserved } from './panel-parts.js';

const CHECK_EVERY_MS = 2000;

function chooseNewPassword({ link, to }) {
    const password = prompt(`New password for ${to}`);

    if (password) {
        followResetLink(link, password).catch(() =>
            alert('The password was refused. Try a longer one.'),
        );
    }
}

function Inbox({ server }) {
    const [round, setRound] = useState(0);
    const [{ codes, resets }, setInbox] = useState({ codes: [], resets: [] });

    // The next check waits for the last, since the emulator starts a process for each request in flight.
    useEffect(() => {
        const timer = setTimeout(
            () =>
                fetchInbox(server)
                    .then(setInbox, noop)
                    .then(() => setRound(round + 1)),
            CHECK_EVERY_MS,
        );

        return () => clearTimeout(timer);
    }, [round, server]);

    if (codes.length + resets.length === 0) {
        return (
            <p>
                Sign-in codes and password resets for any address arrive here.
            </p>
        );
    }

    return (
        <ol aria-label="Inbox" tabIndex={0}>
            {resets.map((reset) => (
                <li key={reset.link}>
                    <b>{reset.to}</b>{' '}
                    <button onClick={() => chooseNewPassword(reset)}>
                        Choose a new password
                    </button>
                </li>
            ))}
            {codes.map(({ text, to }, index) => (
                <li key={index}>
                    <b>{to}</b> {text}
                </li>
            ))}
        </ol>
    );
}

export function CommunitySection({ app: { server, tools } }) {
    const { isRegistered } = useObserved(tools.push.registration);

    return (
        <>
            <PanelSection title="Inbox">
                <Inbox server={server} />
            </PanelSection>
            <PanelSection title="Push">
                {!isRegistered && <p>The app registers once you sign in.</p>}
                <div className="buttons">
                    {PUSH_KINDS.map((kind) => (
                        <button
                            disabled={!isRegistered}
                            key={kind}
                            onClick={() => tools.push.emit({ kind })}
                        >
                            {upperFirst(lowerCase(kind))}
                        </button>
                    ))}
                </div>
            </PanelSection>
        </>
    );
}

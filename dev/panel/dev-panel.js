import { createRoot } from 'react-dom/client';
import { CameraSection } from './camera-section.js';
import { CommunitySection } from './community-section.js';
import { DriveSection } from './drive-section.js';
import { PanelSection, useObserved } from './panel-parts.js';
import { PhoneSection } from './phone-section.js';

function SpokenSection({ app }) {
    const { phrases } = useObserved(app.tools.speech.captions);
    const lines = phrases.map(({ at, text }, index) => (
        <li key={index}>
            <time>{new Date(at).toLocaleTimeString('en-GB')}</time> {text}
        </li>
    ));

    return (
        <PanelSection title="Spoken">
            {lines.length > 0 ? (
                <ol aria-label="Spoken phrases" tabIndex={0}>
                    {lines.reverse()}
                </ol>
            ) : (
                <p>Nothing yet.</p>
            )}
        </PanelSection>
    );
}

export function mountPanel({ panel, phone }, app) {
    // A fresh element each time, since the frame reloads while the page around it stays.
    const container = panel.ownerDocument.createElement('div');

    panel.replaceChildren(container);
    phone.className = '';
    createRoot(container).render(
        <>
            <DriveSection app={app} />
            <SpokenSection app={app} />
            <PhoneSection app={app} frame={phone} />
            <CameraSection app={app} />
            <CommunitySection app={app} />
        </>,
    );
}

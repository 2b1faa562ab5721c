import { FONTS, PALETTES } from '../../expo/components/design-system/theme.js';

function variables(palette) {
    return Object.entries(palette)
        .map(([name, value]) => `--${name}: ${value};`)
        .join('');
}

const STYLES = `
    :root { color-scheme: light dark; ${variables(PALETTES.light)} }
    @media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
    body { display: flex; gap: 32px; justify-content: center; align-items: center; background: var(--inset); color: var(--ink); font: 14px/1.4 ${FONTS.body}, system-ui, sans-serif; }
    #phone { flex: none; width: 390px; height: min(844px, 100vh - 40px); box-sizing: content-box; border: 8px solid #000; border-radius: 32px; background: var(--page); }
    #phone.landscape { width: min(844px, 100vw - 460px); height: 390px; }
    #phone.background { filter: brightness(0.3); pointer-events: none; }
    #panel { width: 390px; max-height: calc(100vh - 24px); overflow-y: auto; }
    #panel * { margin: 0; }
    #panel section { display: grid; gap: 8px; margin-bottom: 8px; padding: 12px 16px; border: 1px solid var(--line); border-radius: 14px; background: var(--card); }
    #panel h2 { font-size: 11px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; color: var(--muted); }
    #panel p, #panel time { color: var(--muted); }
    #panel label { display: flex; gap: 8px; justify-content: space-between; align-items: center; }
    #panel ol { padding: 0; list-style: none; max-height: 160px; overflow-y: auto; }
    #panel progress { width: 100%; accent-color: var(--accent); }
    #panel .buttons { display: flex; flex-wrap: wrap; gap: 6px; }
    #panel button, #panel select { padding: 5px 12px; border: 1px solid var(--outline); border-radius: 16px; background: var(--card); }
    #panel button:disabled { opacity: 0.5; }
    #panel button[aria-pressed='true'] { border-color: var(--accent); background: var(--accent); color: var(--onFill); }
`;

/** Fills a desktop window with a phone-sized frame, in which the app runs, and room for its panel. */
export function showDesk() {
    document.body.innerHTML = `<style>${STYLES}</style><iframe id="phone" title="Farbeam" src="/" allow="camera; microphone"></iframe><aside id="panel"></aside>`;
}

/** From inside the frame: the frame itself and the panel's element. */
export function findDesk() {
    return (
        window.frameElement && {
            panel: parent.document.getElementById('panel'),
            phone: window.frameElement,
        }
    );
}

import { useSyncExternalStore } from 'react';

export function useObserved({ getState, subscribe }) {
    return useSyncExternalStore(subscribe, getState);
}

export function PanelSection({ children, title }) {
    return (
        <section>
            <h2>{title}</h2>
            {children}
        </section>
    );
}

export function Toggle({ isOn, label, onChange }) {
    return (
        <button aria-pressed={isOn} onClick={() => onChange(!isOn)}>
            {label}
        </button>
    );
}

/** `options` maps each value to its label. */
export function Choice({ label, onChange, options, value }) {
    return (
        <label>
            {label}
            <select
                onChange={(event) => onChange(event.target.value)}
                value={value}
            >
                {Object.entries(options).map(([key, text]) => (
                    <option key={key} value={key}>
                        {text}
                    </option>
                ))}
            </select>
        </label>
    );
}

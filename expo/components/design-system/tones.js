export const SOFT_BACKGROUNDS = {
    accent: 'bg-accent-soft',
    danger: 'bg-danger-soft',
    info: 'bg-info-soft',
    muted: 'bg-inset',
    warning: 'bg-warning-soft',
};

export const SOLID_BACKGROUNDS = {
    accent: 'bg-accent',
    danger: 'bg-danger',
    info: 'bg-info',
    muted: 'bg-muted',
    warning: 'bg-warning',
};

export const TEXT_COLORS = {
    accent: 'text-accent',
    danger: 'text-danger',
    info: 'text-info',
    ink: 'text-ink',
    muted: 'text-muted',
    onFill: 'text-on-fill',
    warning: 'text-warning',
};

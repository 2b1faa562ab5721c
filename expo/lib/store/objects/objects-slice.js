const NONE = [];

export function selectObjects() {
    return NONE;
}

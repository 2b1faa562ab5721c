export function StillTherePrompt() {
    return null;
}

export function DashcamSettings() {
    return null;
}

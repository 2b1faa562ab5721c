export default function DashcamScreen() {
    return null;
}

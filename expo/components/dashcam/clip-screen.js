export default function ClipScreen() {
    return null;
}

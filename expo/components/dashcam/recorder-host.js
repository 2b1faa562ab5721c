export function RecorderHost({ children }) {
    return children;
}

/** A failed zod parse as one line that names each field. */
export function explainIssues(error) {
    return error.issues
        .map(({ message, path }) =>
            path.length > 0 ? `${path.join('.')}: ${message}` : message,
        )
        .join('; ');
}

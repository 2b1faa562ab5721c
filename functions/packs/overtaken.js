const ATTEMPTS = 4;

/** What was being read or built has been replaced meanwhile; starting again finds the new state. */
export class OvertakenError extends Error {}

export async function againIfOvertaken(work) {
    for (let attempt = 1; ; attempt += 1) {
        try {
            return await work();
        } catch (error) {
            if (!(error instanceof OvertakenError) || attempt === ATTEMPTS) {
                throw error;
            }
        }
    }
}

/** Runs a command's work; a failure becomes one sentence on standard error and exit code 1. */
export async function runCommand(work) {
    try {
        await work();
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}

/**
 * The rejection handler for the deletion of a temporary file. iOS purges the
 * temporary directory itself, so the failure must not change a task's result.
 */
export function ignoreCleanupError(): void {}

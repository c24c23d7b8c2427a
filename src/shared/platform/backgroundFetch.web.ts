/** An open tab keeps retrying by itself, and a closed one cannot run. */
export function scheduleInBackground(_task: () => Promise<void>): void {}

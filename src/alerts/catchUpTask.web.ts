// A browser does not wake a page that has been closed.

export function defineCatchUpTask(): void {}

export async function requestWakeUps(): Promise<void> {}

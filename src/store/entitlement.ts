export async function loadEntitlement(): Promise<void> {}

// A closed browser tab runs nothing; it syncs when it is next opened.

export function defineBackgroundWork(): void {}

export async function scheduleBackgroundWork(): Promise<void> {}

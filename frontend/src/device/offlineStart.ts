/** A phone has the app installed, so it starts offline as it is. */
export function prepareOfflineStart(): void {}

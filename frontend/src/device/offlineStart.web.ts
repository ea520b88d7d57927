/** Has the browser keep the app's files. The development server has no worker to offer. */
export function prepareOfflineStart(): void {
  if (!__DEV__)
    navigator.serviceWorker?.register("/service-worker.js").catch(console.warn);
}

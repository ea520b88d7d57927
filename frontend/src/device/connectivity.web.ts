// NetInfo does not listen for `online` in browsers that have `navigator.connection`.
export function onReconnect(listener: () => void): () => void {
  window.addEventListener("online", listener);
  return () => window.removeEventListener("online", listener);
}

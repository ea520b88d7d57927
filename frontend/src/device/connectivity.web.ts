// NetInfo does not listen for `online` in browsers that have `navigator.connection`.
export function onReconnect(listener: () => void): () => void {
  window.addEventListener("online", listener);
  return () => window.removeEventListener("online", listener);
}

/** Only Chromium's browsers tell. */
export async function isMetered(): Promise<boolean> {
  const { connection } = navigator as {
    connection?: { type?: string; saveData?: boolean };
  };
  return Boolean(connection?.saveData) || connection?.type === "cellular";
}

import NetInfo from "@react-native-community/netinfo";

// By default NetInfo probes a Google address; the app calls only its own backend.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when a connection returns or the phone moves to another network. */
export function onReconnect(listener: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(
    ({ isConnected, type, isInternetReachable }) => {
      // Android alone knows reachability, which turns true after a Wi-Fi login page.
      const current = `${isConnected} ${type} ${Boolean(isInternetReachable)}`;
      if (isConnected && last !== undefined && current !== last) listener();
      last = current;
    },
  );
}

export async function isMetered(): Promise<boolean> {
  return (await NetInfo.fetch()).details?.isConnectionExpensive ?? false;
}

import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { syncNow } from "../../sync/queue";

/** A pass goes on to fetch tracks, which can take minutes. */
const LONGEST_SPIN_MS = 5000;

/** Pull to sync, for a scroll view or a list. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    const timer = setTimeout(() => setRefreshing(false), LONGEST_SPIN_MS);
    void syncNow("open")
      .catch(console.warn)
      .then(() => {
        clearTimeout(timer);
        setRefreshing(false);
      });
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

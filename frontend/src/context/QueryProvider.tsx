import type { Store, Topic } from "@ride-tracker/core/store";
import {
  focusManager,
  QueryClient,
  QueryClientProvider,
  type Query,
} from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { onReconnect } from "../device/connectivity";

declare module "@tanstack/react-query" {
  interface Register {
    /** The kinds of record whose changes make this query stale. */
    queryMeta: { kinds?: readonly Topic[] };
  }
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (status) =>
    setFocused(status === "active"),
  );
  return () => subscription.remove();
});

// By default react-query pauses while offline, even for the local store.
const TRY_ONCE = { networkMode: "always", retry: false } as const;

/** A cache that lives as long as this component, and follows `store`'s commits. */
export function QueryProvider({
  store,
  children,
}: {
  store?: Store;
  children: ReactNode;
}): ReactElement {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: TRY_ONCE, mutations: TRY_ONCE },
      }),
  );

  useEffect(() => () => client.clear(), [client]);

  useEffect(
    () =>
      store?.subscribe(({ kinds }) => {
        const predicate = (query: Query): boolean =>
          kinds.some((kind) => query.meta?.kinds?.includes(kind));
        // Invalidating alone would let a first read that began before the commit stand.
        void client.cancelQueries({ predicate });
        void client.invalidateQueries({ predicate });
      }),
    [client, store],
  );

  useEffect(
    () =>
      onReconnect(
        () =>
          void client.refetchQueries({
            type: "active",
            predicate: ({ state }) => state.status === "error",
          }),
      ),
    [client],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

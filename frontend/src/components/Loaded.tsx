import type { ReactNode } from "react";
import { ErrorNotice } from "./Notice";
import { Skeleton } from "./Skeleton";

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's states: a skeleton, then its data. A failed read shows what is cached and a retry. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton count={3} />,
  children,
}: LoadedProps<Data>): ReactNode {
  return (
    <>
      <ErrorNotice error={query.error} onRetry={() => query.refetch()} />
      {query.data === undefined
        ? !query.error && skeleton
        : children(query.data)}
    </>
  );
}

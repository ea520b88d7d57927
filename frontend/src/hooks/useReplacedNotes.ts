import { listReplacedNotes, type ReplacedNote } from "@ride-tracker/core/store";
import { useStoreQuery } from "./useStoreQuery";

export function useReplacedNotes(): ReplacedNote[] {
  return (
    useStoreQuery({
      key: ["replacedNotes"],
      kinds: ["ride"],
      read: (store) => store.query(listReplacedNotes),
    }).data ?? []
  );
}

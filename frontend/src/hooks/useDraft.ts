import debounce from "lodash/debounce";
import { useCallback, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useAccount } from "../context/AccountContext";
import { draftSeen, type DraftCopy } from "../state/drafts";
import { reduxStore, useAppSelector, whenRehydrated } from "../state/store";

const TYPING_PAUSE_MS = 400;
const LONGEST_UNSTORED_MS = 3000;

export interface Draft<T> {
  draft: T | undefined;
  /** False until a draft from an earlier launch has been looked for. */
  loaded: boolean;
  setDraft(value: T): void;
  /** From the draft as it is now, which may be newer than the one that was rendered. */
  updateDraft(change: (value: T | undefined) => T | undefined): void;
  clearDraft(): void;
}

/**
 * Unsaved input that survives a kill. AsyncStorage can lose its last write and
 * the store can be full, so both get a copy and the newer one counts.
 */
export function useDraft<T>(key: string): Draft<T> {
  const { user, store } = useAccount();
  const userId = user.id;
  const setting = `draft:${key}`;
  const [loadedKey, setLoadedKey] = useState<string>();
  const draft = useAppSelector((state) => state.drafts[userId]?.[key]?.value);

  useEffect(() => {
    void whenRehydrated()
      .then(() => store.setting<DraftCopy>(setting))
      .then((copy) => {
        if (copy) reduxStore.dispatch(draftSeen({ userId, key, copy }));
      }, console.warn)
      .then(() => setLoadedKey(key));
  }, [store, userId, key, setting]);

  // Each write is a synced transaction, so it waits for a pause in typing, or for the rider to leave.
  const storeCopy = useMemo(
    () =>
      debounce(
        (copy: DraftCopy) =>
          void store.setSetting(setting, copy).catch(console.warn),
        TYPING_PAUSE_MS,
        { maxWait: LONGEST_UNSTORED_MS },
      ),
    [store, setting],
  );
  useEffect(() => {
    const appState = AppState.addEventListener("change", () =>
      storeCopy.flush(),
    );
    return () => {
      appState.remove();
      storeCopy.flush();
    };
  }, [storeCopy]);

  const setDraft = useCallback(
    (value: T | undefined) => {
      const last = reduxStore.getState().drafts[userId]?.[key]?.revision ?? 0;
      const copy = { revision: Math.max(Date.now(), last + 1), value };
      reduxStore.dispatch(draftSeen({ userId, key, copy }));
      storeCopy(copy);
      if (value === undefined) storeCopy.flush();
    },
    [storeCopy, userId, key],
  );
  const clearDraft = useCallback(() => setDraft(undefined), [setDraft]);

  return {
    draft: draft as T | undefined,
    loaded: loadedKey === key,
    setDraft,
    updateDraft: (change) =>
      setDraft(
        change(
          reduxStore.getState().drafts[userId]?.[key]?.value as T | undefined,
        ),
      ),
    clearDraft,
  };
}

import type { Stored } from "@ride-tracker/core/store";
import { saveNote, type NoteDraft } from "@ride-tracker/core/trips";
import { useEffect, useEffectEvent } from "react";
import { useDraft } from "../../../hooks/useDraft";
import { useStoreMutation } from "../../../hooks/useStoreMutation";

export const notesDraftKey = (rideId: string): string => `notes:${rideId}`;

interface NoteEditing {
  text: string;
  isUnsaved: boolean;
  error: unknown;
  type(text: string): void;
  save(): void;
  discard(): void;
}

/** The note being typed. It is saved on leaving too, and after a kill when the ride is next opened. */
export function useNoteDraft(ride: Stored<"ride">): NoteEditing {
  const kept = useDraft<NoteDraft | string>(notesDraftKey(ride.id));
  const { loaded, setDraft, clearDraft, updateDraft } = kept;
  // Release 0.1.0 kept only the text.
  const draft =
    typeof kept.draft === "string"
      ? { text: kept.draft, over: "" }
      : kept.draft;
  const saving = useStoreMutation(async (store, saved: NoteDraft) => {
    await saveNote(store, ride.id, saved);
    // The rider may have typed on meanwhile.
    updateDraft((now) =>
      typeof now === "object" && now.text !== saved.text
        ? { ...now, over: saved.text }
        : undefined,
    );
  });
  const save = (): void => draft && saving.mutate(draft);

  const saveLeftover = useEffectEvent(save);
  useEffect(() => {
    if (!loaded) return;
    saveLeftover();
    return () => saveLeftover();
  }, [loaded]);

  return {
    text: draft?.text ?? ride.notes,
    isUnsaved: draft !== undefined && draft.text !== ride.notes,
    error: saving.error,
    type: (text) => setDraft({ text, over: draft?.over ?? ride.notes }),
    save,
    discard: clearDraft,
  };
}

import { NOTES_MAX_LENGTH } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import { settleNote } from "@ride-tracker/core/trips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ErrorNotice,
  Input,
  Notice,
  Section,
} from "../../../components";
import { useReplacedNotes } from "../../../hooks/useReplacedNotes";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useNoteDraft } from "./useNoteDraft";

function ReplacedNote({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const mine = useReplacedNotes().find(
    ({ rideId }) => rideId === ride.id,
  )?.text;
  const settle = useStoreMutation((store, notes: string | undefined) =>
    settleNote(store, ride.id, notes),
  );
  if (mine === undefined) return null;
  return (
    <>
      <Notice
        icon="note-edit-outline"
        title={t("sync.replacedNote.title")}
        message={mine}
        actions={[
          {
            label: t("sync.replacedNote.keepBoth"),
            onPress: () => settle.mutate(`${ride.notes}\n\n${mine}`.trim()),
          },
          {
            label: t("sync.replacedNote.useMine"),
            onPress: () => settle.mutate(mine),
          },
          {
            label: t("common.discard"),
            onPress: () => settle.mutate(undefined),
          },
        ]}
      />
      <ErrorNotice error={settle.error} />
    </>
  );
}

export function RideNotes({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const note = useNoteDraft(ride);
  return (
    <Section
      title={t("trips.detail.notes")}
      note={note.isUnsaved ? t("trips.detail.notesUnsaved") : undefined}
    >
      <Input
        multiline
        aria-label={t("trips.detail.notes")}
        placeholder={t("trips.detail.notesPlaceholder")}
        maxLength={NOTES_MAX_LENGTH}
        value={note.text}
        onChangeText={note.type}
      />
      <ErrorNotice error={note.error} />
      {note.isUnsaved && (
        <View style={styles.buttons}>
          <Button
            size="small"
            label={t("trips.detail.saveNotes")}
            onPress={note.save}
          />
          <Button
            size="small"
            variant="link"
            label={t("common.discard")}
            onPress={note.discard}
          />
        </View>
      )}
      <ReplacedNote ride={ride} />
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});

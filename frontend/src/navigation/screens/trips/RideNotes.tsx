import { NOTES_MAX_LENGTH } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ErrorNotice, Input, Section } from "../../../components";
import { useDraft } from "../../../hooks/useDraft";
import { useEditRide } from "../../../hooks/useTrips";

export const notesDraftKey = (rideId: string): string => `notes:${rideId}`;

export function RideNotes({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const edit = useEditRide(ride.id);
  const { draft, setDraft, clearDraft } = useDraft<string>(
    notesDraftKey(ride.id),
  );
  const isUnsaved = draft !== undefined && draft !== ride.notes;

  // Not when the save returns: the rider may have typed on by then.
  useEffect(() => {
    if (draft === ride.notes) clearDraft();
  }, [draft, ride.notes, clearDraft]);

  return (
    <Section
      title={t("trips.detail.notes")}
      note={isUnsaved ? t("trips.detail.notesUnsaved") : undefined}
    >
      <Input
        multiline
        aria-label={t("trips.detail.notes")}
        placeholder={t("trips.detail.notesPlaceholder")}
        maxLength={NOTES_MAX_LENGTH}
        value={draft ?? ride.notes}
        onChangeText={setDraft}
      />
      <ErrorNotice error={edit.error} />
      {isUnsaved && (
        <View style={styles.buttons}>
          <Button
            size="small"
            label={t("trips.detail.saveNotes")}
            onPress={() => edit.mutate({ notes: draft })}
          />
          <Button
            size="small"
            variant="link"
            label={t("common.discard")}
            onPress={clearDraft}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});

import { useNavigation } from "@react-navigation/native";
import type { ReplacedNote } from "@ride-tracker/core/store";
import { countStillPublic } from "@ride-tracker/core/sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "..";
import { useReplacedNotes } from "../../hooks/useReplacedNotes";
import { useSettled } from "../../hooks/useSettled";
import { useRecord, useStoreQuery } from "../../hooks/useStoreQuery";
import { QUICK_SYNC_MS } from "./SyncPill";

function StillPublicNotice(): ReactNode {
  const { t } = useTranslation();
  const { data } = useStoreQuery({
    key: ["stillPublic"],
    kinds: ["ride"],
    read: (store) => store.query(countStillPublic),
  });
  const count = data?.rides ?? 0;
  const lasts = useSettled(count > 0, QUICK_SYNC_MS);
  if (!lasts || count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="earth"
      message={t("sync.stillPublic", { count })}
    />
  );
}

function ReplacedNoteNotice({
  rideId,
}: Pick<ReplacedNote, "rideId">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ride = useRecord("ride", rideId).data;
  if (!ride) return null;
  return (
    <Notice
      icon="note-edit-outline"
      message={t("sync.replacedNote.notice", { name: ride.name })}
      actions={[
        {
          label: t("sync.replacedNote.show"),
          onPress: () => navigation.navigate("RideDetail", { rideId }),
        },
      ]}
    />
  );
}

/** What sync has to tell that the rider would not think to look for. */
export function SyncNotices(): ReactNode {
  const [replaced] = useReplacedNotes();
  return (
    <>
      <StillPublicNotice />
      {replaced && <ReplacedNoteNotice rideId={replaced.rideId} />}
    </>
  );
}

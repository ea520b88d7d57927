import { countStillPublic, countUnsent } from "@ride-tracker/core/sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Row, RowGroup, useConfirm } from "../../../components";
import { useSession } from "../../../context/AccountContext";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useAppSelector } from "../../../state/store";

export function SignOut(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useSession();
  const status = useAppSelector((state) => state.recording.ride?.status);
  const signOut = useStoreMutation(async (store) => {
    const { pendingRides, failedRides } = await store.query(countUnsent);
    const count = pendingRides + failedRides;
    const stillPublic = await store.query(countStillPublic);
    const confirmed = await confirm({
      title: t("profile.signOutTitle"),
      message: [
        stillPublic.rides > 0 &&
          t("sync.stillPublic", { count: stillPublic.rides }),
        stillPublic.profile && t("sync.profileStillPublic"),
        status &&
          t(
            status === "recording"
              ? "profile.signOutRiding"
              : "profile.signOutUnsaved",
          ),
        count > 0
          ? t("profile.signOutUnsynced", { count })
          : t("profile.signOutMessage"),
      ]
        .filter(Boolean)
        .join("\n\n"),
      confirmLabel: t("profile.signOut"),
    });
    if (confirmed) await session.signOut();
  });
  return (
    <>
      <RowGroup>
        <Row
          danger
          label={t("profile.signOut")}
          onPress={() => signOut.mutate()}
        />
      </RowGroup>
      <ErrorNotice error={signOut.error} />
    </>
  );
}

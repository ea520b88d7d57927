import { countStillPublic, countUnsent } from "@ride-tracker/core/sync";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { signOutOtherPhones } from "../../../api/account";
import {
  ErrorNotice,
  Row,
  RowGroup,
  showToast,
  useConfirm,
} from "../../../components";
import { useAccount, useSession } from "../../../context/AccountContext";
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
  const { api } = useAccount();
  const signOutOthers = useMutation({
    async mutationFn() {
      const confirmed = await confirm({
        title: t("profile.signOutOthers"),
        message: t("profile.signOutOthersMessage"),
        confirmLabel: t("profile.signOut"),
      });
      if (confirmed)
        await signOutOtherPhones(api).then(() =>
          showToast(t("profile.othersSignedOut")),
        );
    },
  });
  return (
    <>
      <RowGroup>
        <Row
          label={t("profile.signOutOthers")}
          onPress={() => signOutOthers.mutate()}
        />
        <Row
          danger
          label={t("profile.signOut")}
          onPress={() => signOut.mutate()}
        />
      </RowGroup>
      <ErrorNotice error={signOut.error ?? signOutOthers.error} />
    </>
  );
}

import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Notice, useConfirm } from ".";
import { wipeAccount } from "../account";
import type { KnownAccount } from "../account/deviceDatabase";
import { countRidesOf, namesakesOf, openLocalAccount } from "../account/stores";
import { useOptionalAccount } from "../context/AccountContext";
import { useDeletedAccounts } from "../hooks/useDeletedAccounts";
import { ExportStatus, useExportEverything } from "./ExportStatus";

function Choice({
  account,
  onErased,
}: {
  account: KnownAccount;
  onErased(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signedInId = useOptionalAccount()?.user.id;
  const exporting = useExportEverything(() => openLocalAccount(account));
  const erase = useMutation({
    async mutationFn() {
      const others = (await namesakesOf(account.user)).filter(
        ({ user }) => user.id !== signedInId,
      );
      const confirmed = await confirm({
        title: t("account.deleted.eraseQuestion"),
        message: t("account.deleted.eraseWarning", {
          count: await countRidesOf([account, ...others]),
        }),
        confirmLabel: t("account.deleted.erase"),
      });
      if (confirmed) await wipeAccount(account.user.id).then(onErased);
    },
  });
  return (
    <>
      <Notice
        icon="account-off-outline"
        title={t("account.deleted.title")}
        message={t("account.deleted.message")}
        actions={[
          {
            label: t("files.everything.action"),
            busy: exporting.isPending,
            onPress: exporting.start,
          },
          { label: t("account.deleted.erase"), onPress: () => erase.mutate() },
        ]}
      />
      <ExportStatus exporting={exporting} />
      <ErrorNotice error={erase.error} />
    </>
  );
}

/** For a phone that still has its copy of an account that was deleted on another. A rider sees only their own. */
export function DeletedAccountNotice(): ReactNode {
  const email = useOptionalAccount()?.user.email;
  const { data, refetch } = useDeletedAccounts();
  const account = data?.find(
    ({ user }) => email === undefined || user.email === email,
  );
  return account ? (
    <Choice key={account.user.id} account={account} onErased={refetch} />
  ) : null;
}

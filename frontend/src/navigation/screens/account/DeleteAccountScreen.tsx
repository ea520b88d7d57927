import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteAccountEverywhere } from "../../../account/deletion";
import { countRidesOf, namesakesOf } from "../../../account/stores";
import {
  Button,
  ErrorNotice,
  Notice,
  Row,
  RowGroup,
  Screen,
  useConfirm,
} from "../../../components";
import { useAccount } from "../../../context/AccountContext";
import { useAppSelector } from "../../../state/store";
import { ExportEverything } from "./ExportEverything";

const LOSSES = [
  { name: "rides", icon: "bike" },
  { name: "links", icon: "link-off" },
  { name: "phones", icon: "cellphone-remove" },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const hasOpenRide = useAppSelector(
    ({ recording }) => recording.ride !== null,
  );
  const deletion = useMutation({
    mutationFn: () => deleteAccountEverywhere(account),
  });

  const askFirst = async (): Promise<void> => {
    const count = await countRidesOf(await namesakesOf(account.user));
    const confirmed = await confirm({
      title: t("account.deleteQuestion"),
      message: [
        t("account.deleteWarning", { email: account.user.email }),
        count > 0 && t("account.deleteEarlier", { count }),
      ]
        .filter(Boolean)
        .join("\n\n"),
      confirmLabel: t("account.deleteForGood"),
    });
    if (confirmed) deletion.mutate();
  };

  return (
    <Screen
      title={t("account.delete")}
      hint={t("account.deleteHint")}
      footer={
        <>
          {hasOpenRide && <Notice message={t("account.endRideFirst")} />}
          <ErrorNotice error={deletion.error} onRetry={deletion.mutate} />
          <Button
            variant="danger"
            label={t("account.deleteMine")}
            busy={deletion.isPending}
            disabled={hasOpenRide}
            onPress={() => void askFirst()}
          />
        </>
      }
    >
      <RowGroup>
        {LOSSES.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`account.losses.${name}`)}
            detail={t(`account.losses.${name}Detail`)}
          />
        ))}
      </RowGroup>
      <ExportEverything />
    </Screen>
  );
}

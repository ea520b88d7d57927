import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, useConfirm } from "../../../components";
import { rideControls } from "../../../recorder";

export function DiscardRide({
  onDiscarded,
}: {
  onDiscarded: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const discard = useMutation({
    mutationFn: rideControls.discard,
    onSuccess: onDiscarded,
  });
  const ask = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t("recording.finish.discardTitle"),
      message: t("recording.finish.discardMessage"),
      confirmLabel: t("common.discard"),
    });
    if (confirmed) discard.mutate();
  };
  return (
    <>
      <ErrorNotice
        error={discard.error}
        title={t("recording.finish.discardFailed")}
      />
      <Button
        variant="dangerLink"
        label={t("recording.finish.discard")}
        busy={discard.isPending}
        onPress={() => void ask()}
      />
    </>
  );
}

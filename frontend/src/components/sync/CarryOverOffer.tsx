import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "..";
import { useCarryOver } from "../../hooks/useCarryOver";
import { errorText } from "../../i18n/errorText";

/** Offers to upload the rides of an account that the server no longer knows. */
export function CarryOverOffer({
  dismissible,
}: {
  dismissible?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { count, declined, accept, decline, isPending, error } = useCarryOver();
  if (count === 0 || (dismissible && declined)) return null;
  const upload = {
    label: t("sync.carryOver.upload"),
    busy: isPending,
    onPress: accept,
  };
  return (
    <Notice
      tone={error ? "error" : "info"}
      icon="cloud-upload-outline"
      title={t("sync.carryOver.title", { count })}
      message={error ? errorText(error) : t("sync.carryOver.message")}
      actions={
        dismissible
          ? [upload, { label: t("sync.carryOver.later"), onPress: decline }]
          : [upload]
      }
    />
  );
}

import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Notice } from "../../../components";
import type { PosterSharing } from "./usePosterSharing";
import { errorText } from "../../../i18n/errorText";

/** Offers the share again for a poster whose upload failed. */
export function KeptPoster({ sharing }: { sharing: PosterSharing }): ReactNode {
  const { t } = useTranslation();
  const { kept, uploadError } = sharing;
  const action = useMutation({
    mutationFn: (act: () => Promise<void>) => act(),
  });
  const message = [
    uploadError && errorText(uploadError),
    t("share.kept.message"),
  ];
  return (
    <>
      <ErrorNotice error={action.error} />
      {kept && (
        <Notice
          tone="warning"
          title={t("share.kept.title")}
          message={message.filter(Boolean).join("\n")}
          actions={[
            {
              label: t("share.kept.again"),
              onPress: () => action.mutate(() => sharing.share(kept)),
            },
            {
              label: t("common.discard"),
              variant: "plain",
              onPress: () => action.mutate(() => sharing.discard(kept)),
            },
          ]}
        />
      )}
    </>
  );
}

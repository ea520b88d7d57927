import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Notice, Text } from "../../../components";
import type { RideLink } from "../../../hooks/useRideLink";

const PUBLIC_MESSAGES = {
  synced: "share.publicMessage",
  pending: "share.publicPending",
  failed: "share.publicFailed",
} as const;

/** Who can see the ride now. The server learns of a change only when the ride syncs. */
export function LinkStatus({
  ride,
  link,
}: {
  ride: Stored<"ride">;
  link: RideLink;
}): ReactNode {
  const { t } = useTranslation();
  const { url, publish, withdraw } = link;
  const isCopied = publish.data === true;
  return (
    <>
      <ErrorNotice title={t("share.linkFailed")} error={publish.error} />
      <ErrorNotice title={t("share.notPrivate")} error={withdraw.error} />
      {ride.isPublic && (
        <Notice
          icon={isCopied ? "check-circle" : "earth"}
          title={t(isCopied ? "share.copied" : "share.public")}
          message={t(PUBLIC_MESSAGES[ride.syncState])}
          actions={[
            { label: t("share.makePrivate"), onPress: () => withdraw.mutate() },
          ]}
        />
      )}
      {ride.isPublic && publish.data === false && (
        <Text variant="small" selectable>
          {url}
        </Text>
      )}
      {!ride.isPublic && withdraw.isSuccess && (
        <Notice
          icon="lock"
          title={t("share.private")}
          message={t(
            ride.syncState === "synced"
              ? "share.privateMessage"
              : "share.privatePending",
          )}
        />
      )}
    </>
  );
}

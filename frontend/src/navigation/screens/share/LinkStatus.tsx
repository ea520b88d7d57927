import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Notice, Text } from "../../../components";
import type { RideLink } from "../../../hooks/useRideLink";

interface LinkStatusProps {
  ride: Stored<"ride">;
  link: RideLink;
}

function PublicStatus({
  ride,
  link: { url, state, publish, withdraw },
}: LinkStatusProps): ReactNode {
  const { t } = useTranslation();
  const isWaiting = ride.visibility === "soonPublic";
  const works = !isWaiting && state === "works";
  const waitingFor =
    ride.syncState === "failed" ? "share.publicFailed" : "share.publicPending";
  const whenWorking = publish.data ? "share.copied" : "share.public";
  return (
    <>
      <Notice
        icon={works && publish.data ? "check-circle" : "earth"}
        title={t(works ? whenWorking : "share.notConfirmed")}
        message={t(isWaiting ? waitingFor : `share.linkState.${state}`)}
        actions={[
          { label: t("share.makePrivate"), onPress: () => withdraw.mutate() },
        ]}
      />
      {publish.data === false && (
        <Text variant="small" selectable>
          {url}
        </Text>
      )}
    </>
  );
}

function PrivateStatus({
  ride,
  link: { publish, withdraw },
}: LinkStatusProps): ReactNode {
  const { t } = useTranslation();
  if (ride.visibility === "stillPublic")
    return (
      <Notice
        tone="warning"
        icon="earth"
        title={t("share.notPrivate")}
        message={t("share.privatePending")}
      />
    );
  if (publish.isSuccess)
    return (
      <Notice
        icon="lock"
        title={t("share.linkFailed")}
        message={t("share.privateElsewhere")}
      />
    );
  return (
    withdraw.isSuccess && (
      <Notice
        icon="lock"
        title={t("share.private")}
        message={t("share.privateMessage")}
      />
    )
  );
}

/** Who can see the ride now. A link is said to work only once the server has shown that it does. */
export function LinkStatus({ ride, link }: LinkStatusProps): ReactNode {
  const { t } = useTranslation();
  const Status = ride.isPublic ? PublicStatus : PrivateStatus;
  return (
    <>
      <ErrorNotice title={t("share.linkFailed")} error={link.publish.error} />
      <ErrorNotice title={t("share.notPrivate")} error={link.withdraw.error} />
      <Status ride={ride} link={link} />
    </>
  );
}

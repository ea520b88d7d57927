import { wentSomewhere, type LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, useConfirm } from "../../../components";
import { useFormat } from "../../../i18n";
import { rideControls } from "../../../recorder";
import { reportFailure } from "./reportFailure";

type WaitingStretches = LiveRide["waiting"];

function WaitingOffer({
  from,
  cause,
  distanceM,
  resumes,
}: WaitingStretches[number]): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const distance = format.shortDistance(distanceM).text;
  const leaveOut = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t("recording.waiting.leaveOutTitle", { distance }),
      message: t("recording.waiting.leaveOutMessage"),
      confirmLabel: t("common.delete"),
    });
    if (confirmed) await rideControls.dropWaiting(from);
  };
  return (
    <Notice
      tone="warning"
      title={t(`recording.waiting.${cause}`)}
      message={t("recording.waiting.message", {
        distance,
        time: format.date(from, "time"),
      })}
      actions={[
        {
          label: t(
            resumes ? "recording.waiting.resume" : "recording.waiting.add",
          ),
          variant: "filled",
          onPress: () => reportFailure(rideControls.addWaiting(from)),
        },
        {
          label: t("recording.waiting.leaveOut"),
          onPress: () => reportFailure(leaveOut()),
        },
      ]}
    />
  );
}

/** Names the riding that does not count unless the rider says so. */
export function WaitingOffers({
  stretches,
}: {
  stretches: WaitingStretches;
}): ReactNode {
  return stretches
    .filter(wentSomewhere)
    .map((stretch) => <WaitingOffer key={stretch.from} {...stretch} />);
}

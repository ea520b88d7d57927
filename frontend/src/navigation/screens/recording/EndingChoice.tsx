import type { LiveRide, Stop } from "@ride-tracker/core/recorder";
import { SECOND_MS } from "@ride-tracker/core/time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, Notice, OptionCards } from "../../../components";
import { useFormat } from "../../../i18n";
import type { RideSaving } from "./useSaveRide";

/** Lets a rider who forgot Stop end the ride at one of its long stops. */
export function EndingChoice({
  ride,
  saving: { ending, endAt },
}: {
  ride: LiveRide;
  saving: RideSaving;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const gives = ({ figures }: LiveRide | Stop): string =>
    `${format.distance(figures?.distanceM).text} · ${format.duration(figures?.movingSec).text}`;
  const timeOf = (stop: Stop): string => format.date(stop.t, "time");
  return (
    <>
      <Notice
        icon={ending ? "content-cut" : "timer-pause-outline"}
        message={
          ending
            ? t("recording.ending.chosen", { time: timeOf(ending) })
            : t("recording.ending.question")
        }
        actions={[
          {
            label: t(
              ending ? "recording.ending.change" : "recording.ending.choose",
            ),
            onPress: () => setChoosing(true),
          },
        ]}
      />
      <BottomSheet
        visible={choosing}
        title={t("recording.ending.title")}
        onClose={() => setChoosing(false)}
      >
        <OptionCards<number | null>
          label={t("recording.ending.title")}
          value={ending?.t ?? null}
          options={[
            ...ride.stops.map((stop) => ({
              value: stop.t,
              label: t("recording.ending.atStop", {
                time: timeOf(stop),
                duration: format.roughDuration(stop.stoodMs / SECOND_MS).text,
              }),
              hint: gives(stop),
            })),
            {
              value: null,
              label: t("recording.ending.whole"),
              hint: gives(ride),
            },
          ]}
          onChange={(at) => {
            endAt(at);
            setChoosing(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

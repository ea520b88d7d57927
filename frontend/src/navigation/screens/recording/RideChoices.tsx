import type { LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  BottomSheet,
  Loaded,
  OptionCards,
  Section,
  Text,
} from "../../../components";
import { BikeChips } from "../../../components/BikeChips";
import { useBikes } from "../../../hooks/useBikes";
import { useRoutes } from "../../../hooks/useRoutes";
import { useFormat } from "../../../i18n";
import { rideControls } from "../../../recorder";
import { reportFailure } from "./reportFailure";

/** Draws nothing for a rider without bikes. */
export function BikeChoice({ bikeId }: Pick<LiveRide, "bikeId">): ReactNode {
  const { t } = useTranslation();
  const { data: bikes } = useBikes();
  if (!bikes?.some((bike) => !bike.archived)) return null;
  return (
    <Section title={t("recording.choices.bike")}>
      <BikeChips
        value={bikeId}
        onChange={(id) => reportFailure(rideControls.choose({ bikeId: id }))}
      />
    </Section>
  );
}

function RouteChoice({
  routeId,
  onChosen,
}: Pick<LiveRide, "routeId"> & { onChosen: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  return (
    <Section title={t("recording.choices.route")}>
      <Loaded query={routes}>
        {(found) =>
          found.length === 0 ? (
            <Text color="secondary">{t("recording.choices.noRoutes")}</Text>
          ) : (
            <OptionCards<string | null>
              label={t("recording.choices.route")}
              value={routeId}
              options={[
                { value: null, label: t("recording.choices.noRoute") },
                ...found.map(({ id, name, distanceM }) => ({
                  value: id,
                  label: name,
                  hint: format.distance(distanceM).text,
                })),
              ]}
              onChange={(id) => {
                reportFailure(rideControls.choose({ routeId: id }));
                onChosen();
              }}
            />
          )
        }
      </Loaded>
    </Section>
  );
}

interface RideChoicesProps extends Pick<LiveRide, "bikeId" | "routeId"> {
  visible: boolean;
  onClose: () => void;
}

export function RideChoices({
  bikeId,
  routeId,
  ...sheet
}: RideChoicesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheet} title={t("recording.choices.title")}>
      <BikeChoice bikeId={bikeId} />
      <RouteChoice routeId={routeId} onChosen={sheet.onClose} />
    </BottomSheet>
  );
}

import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionTiles,
  BottomSheet,
  EmptyBox,
  Loaded,
  Notice,
  Skeleton,
  type TileAction,
} from "../../../components";
import { usePosterSharing } from "./usePosterSharing";
import { useRideExport, type RideExport } from "../../../hooks/useRideExport";
import { useRideLink } from "../../../hooks/useRideLink";
import { useRecord } from "../../../hooks/useStoreQuery";
import type { RouteProps } from "../../routes";
import { KeptPoster } from "./KeptPoster";
import { LinkStatus } from "./LinkStatus";

export function ShareScreen({
  route,
  navigation,
}: RouteProps<"Share">): ReactNode {
  const { rideId } = route.params;
  const { t } = useTranslation();
  return (
    <BottomSheet visible title={t("share.title")} onClose={navigation.goBack}>
      <Loaded
        query={useRecord("ride", rideId)}
        skeleton={<Skeleton height={108} count={2} />}
      >
        {(ride) =>
          ride ? (
            <ShareChoices
              ride={ride}
              onPoster={() => navigation.replace("PosterEditor", { rideId })}
            />
          ) : (
            <EmptyBox message={t("share.rideGone")} />
          )
        }
      </Loaded>
    </BottomSheet>
  );
}

function ShareChoices({
  ride,
  onPoster,
}: {
  ride: Stored<"ride">;
  onPoster: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const link = useRideLink(ride);
  const posters = usePosterSharing(ride);
  const gpx = useRideExport("gpx");
  const fit = useRideExport("fit");
  const exportError = gpx.errorMessage ?? fit.errorMessage;
  const exporting = (
    file: RideExport,
    hint: string,
  ): Omit<TileAction, "icon" | "label"> => ({
    disabled: file.isPending,
    hint: file.isPending ? t("share.preparing") : hint,
    onPress: () => file.exportRide(ride),
  });
  return (
    <>
      <KeptPoster sharing={posters} />
      <LinkStatus ride={ride} link={link} />
      {exportError && <Notice tone="error" message={exportError} />}
      <ActionTiles
        actions={[
          {
            icon: "image-outline",
            label: t("share.poster"),
            hint: t("share.posterHint"),
            onPress: onPoster,
          },
          {
            icon: "link-variant",
            label: t("share.link"),
            hint: t(ride.isPublic ? "share.linkHintPublic" : "share.linkHint"),
            disabled: link.publish.isPending,
            onPress: () => link.publish.mutate(),
          },
          {
            icon: "map-marker-path",
            label: t("share.gpx"),
            ...exporting(gpx, t("share.gpxHint")),
          },
          {
            icon: "file-chart-outline",
            label: t("share.fit"),
            ...exporting(fit, t("share.fitHint")),
            ...(ride.source !== "fit" && {
              disabled: true,
              hint: t("share.fitOnly"),
            }),
          },
        ]}
      />
    </>
  );
}

import type { GarageBike } from "@ride-tracker/core/garage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loaded, PageNotice, Screen } from "../../../components";
import { useGarage } from "../../../hooks/useBikes";

interface WithBikeProps {
  bikeId: string;
  children: (bike: GarageBike) => ReactNode;
}

/** The page for a bike, or one that says why there is none. */
export function WithBike({ bikeId, children }: WithBikeProps): ReactNode {
  const { t } = useTranslation();
  const garage = useGarage();
  const bike = garage.data?.find(({ id }) => id === bikeId);
  if (bike) return children(bike);
  return (
    <Screen>
      <Loaded query={garage}>
        {() => <PageNotice icon="bike" title={t("garage.bikeGone")} />}
      </Loaded>
    </Screen>
  );
}

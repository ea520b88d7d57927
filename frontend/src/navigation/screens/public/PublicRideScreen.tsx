import type { SharedRide } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyFigures,
  Row,
  RowGroup,
  Text,
  TitleBlock,
} from "../../../components";
import { useSharedRide } from "../../../hooks/usePublicPages";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { PublicPage } from "./PublicPage";
import { noonOf, PublicMap } from "./PublicRideParts";

export function PublicRideScreen({
  route,
  navigation,
}: RouteProps<"PublicRide">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const riderRow = ({
    displayName,
    handle,
  }: NonNullable<SharedRide["rider"]>): ReactNode => (
    <RowGroup>
      <Row
        icon="account"
        label={displayName}
        onPress={
          handle
            ? () =>
                navigation.navigate(
                  "PublicProfile",
                  { name: handle },
                  { pop: true },
                )
            : undefined
        }
      />
    </RowGroup>
  );
  return (
    <PublicPage query={useSharedRide(route.params.rideId)}>
      {(ride) => (
        <>
          <TitleBlock overline={format.date(noonOf(ride))} title={ride.name} />
          <KeyFigures rounded ride={ride} />
          <PublicMap ride={ride} large />
          {ride.rider && riderRow(ride.rider)}
          <Text variant="caption" center>
            {t("viewer.privacyNote")}
          </Text>
        </>
      )}
    </PublicPage>
  );
}

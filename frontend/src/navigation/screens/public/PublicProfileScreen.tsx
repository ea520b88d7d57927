import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyBox,
  Identity,
  Section,
  StatRow,
} from "../../../components";
import { TripCard } from "../../../components/TripCard";
import { usePublicProfile } from "../../../hooks/usePublicPages";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { PublicPage } from "./PublicPage";
import { noonOf, PublicMap } from "./PublicRideParts";

export function PublicProfileScreen({
  route,
  navigation,
}: RouteProps<"PublicProfile">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // A page at a time, because a browser can draw only so many maps at once.
  const [page, setPage] = useState(0);
  return (
    <PublicPage key={page} query={usePublicProfile(route.params.name, page)}>
      {(profile) => (
        <>
          <Identity name={profile.displayName} detail={`@${profile.handle}`} />
          <StatRow
            stats={[
              [t("profile.level"), format.number(profile.level)],
              [t("profile.total"), format.kilometersDone(profile.totalKm)],
              [t("viewer.thisYear"), format.kilometersDone(profile.yearKm)],
            ]}
          />
          <Section title={t("viewer.rides")}>
            {profile.rides.length === 0 && (
              <EmptyBox message={t("viewer.noRides")} />
            )}
            {profile.rides.map((ride) => (
              <TripCard
                rounded
                date={format.date(noonOf(ride))}
                key={ride.id}
                ride={ride}
                onPress={() =>
                  navigation.navigate("PublicRide", { rideId: ride.id })
                }
              >
                <PublicMap ride={ride} />
              </TripCard>
            ))}
            {profile.more && (
              <Button
                variant="outline"
                size="medium"
                label={t("viewer.older")}
                onPress={() => setPage(page + 1)}
              />
            )}
            {page > 0 && (
              <Button
                variant="plain"
                size="medium"
                label={t("viewer.newer")}
                onPress={() => setPage(page - 1)}
              />
            )}
          </Section>
        </>
      )}
    </PublicPage>
  );
}

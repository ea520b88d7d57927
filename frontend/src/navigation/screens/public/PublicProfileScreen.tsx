import type { PublicProfile, PublicRide } from "@ride-tracker/core/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  EmptyBox,
  Identity,
  Metric,
  Section,
  Text,
} from "../../../components";
import { usePublicProfile } from "../../../hooks/usePublicPages";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { PublicPage } from "./PublicPage";
import { noonOf, PublicFigures, PublicMap } from "./PublicRideParts";

function Totals({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.totals}>
      <Metric
        size="stat"
        label={t("profile.level")}
        figure={format.number(profile.level)}
      />
      <Metric
        size="stat"
        label={t("profile.total")}
        figure={format.kilometersDone(profile.totalKm)}
      />
      <Metric
        size="stat"
        label={t("viewer.thisYear")}
        figure={format.kilometersDone(profile.yearKm)}
      />
    </View>
  );
}

function RideCard({
  ride,
  onPress,
}: {
  ride: PublicRide;
  onPress: () => void;
}): ReactNode {
  const format = useFormat();
  return (
    <Card variant="list" onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline">{format.date(noonOf(ride))}</Text>
        <Text variant="cardTitle" role="none" numberOfLines={2}>
          {ride.name}
        </Text>
      </View>
      <PublicFigures ride={ride} />
      <PublicMap ride={ride} />
    </Card>
  );
}

export function PublicProfileScreen({
  route,
  navigation,
}: RouteProps<"PublicProfile">): ReactNode {
  const { t } = useTranslation();
  // A page at a time, because a browser can draw only so many maps at once.
  const [page, setPage] = useState(0);
  return (
    <PublicPage key={page} query={usePublicProfile(route.params.name, page)}>
      {(profile) => (
        <>
          <Identity name={profile.displayName} detail={`@${profile.handle}`} />
          <Totals profile={profile} />
          <Section title={t("viewer.rides")}>
            {profile.rides.length === 0 && (
              <EmptyBox message={t("viewer.noRides")} />
            )}
            {profile.rides.map((ride) => (
              <RideCard
                key={ride.id}
                ride={ride}
                onPress={() =>
                  navigation.navigate("PublicRide", { rideId: ride.id })
                }
              />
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

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", columnGap: 32, rowGap: 16 },
  card: { gap: 16 },
  heading: { gap: 6 },
});

import { useNavigation } from "@react-navigation/native";
import type { Stored } from "@ride-tracker/core/store";
import { loadRideTrack } from "@ride-tracker/core/sync";
import { saveRideAsRoute } from "@ride-tracker/core/trips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ErrorNotice, showToast } from "../../../components";
import { useAccount } from "../../../context/AccountContext";
import { useStoreMutation } from "../../../hooks/useStoreMutation";

export function RideButtons({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useNavigation();
  const asRoute = useStoreMutation(async (store) =>
    saveRideAsRoute(store, ride, await loadRideTrack(store, api, ride.id)),
  );

  function onSaved(routeId: string | null): void {
    showToast(
      t(`trips.detail.${routeId ? "savedAsRoute" : "tooShortForRoute"}`),
    );
    if (routeId) navigation.navigate("RouteDetail", { routeId });
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          size="small"
          variant="outline"
          icon="share-variant"
          label={t("common.share")}
          onPress={() => navigation.navigate("Share", { rideId: ride.id })}
        />
        <Button
          size="small"
          variant="outline"
          icon="map-marker-path"
          label={t("trips.detail.saveAsRoute")}
          busy={asRoute.isPending}
          onPress={() => asRoute.mutate(undefined, { onSuccess: onSaved })}
        />
      </View>
      <ErrorNotice error={asRoute.error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});

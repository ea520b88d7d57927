import { useNavigation } from "@react-navigation/native";
import { NAME_MAX_LENGTH } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import { isFiltering, type TripFilter } from "@ride-tracker/core/trips";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import {
  EmptyBox,
  ErrorNotice,
  RoundButton,
  Screen,
  SearchField,
  Section,
  Skeleton,
  Text,
  useContentStyle,
} from "../../../components";
import { DeletedAccountNotice } from "../../../components/DeletedAccountNotice";
import { RepairNotice } from "../../../components/RepairNotice";
import { CarryOverOffer } from "../../../components/sync/CarryOverOffer";
import { StaleNotice } from "../../../components/sync/StaleNotice";
import { SyncBadge } from "../../../components/sync/SyncBadge";
import { SyncNotices } from "../../../components/sync/SyncNotices";
import { TracksToCome } from "../../../components/sync/TracksToCome";
import { useRefreshControl } from "../../../components/sync/useRefreshControl";
import { TripCard } from "../../../components/TripCard";
import { useFirstPull } from "../../../hooks/useSyncStatus";
import { useTripCount, useTrips } from "../../../hooks/useTrips";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { FavoriteStar } from "./FavoriteStar";
import { TripFilters } from "./TripFilters";

const Trip = memo(function Trip({ ride }: { ride: Stored<"ride"> }) {
  const navigation = useNavigation();
  const date = useFormat().date(ride.startedAt, "dayTime");
  return (
    <TripCard
      ride={ride}
      date={date}
      onPress={() => navigation.navigate("RideDetail", { rideId: ride.id })}
      corner={<FavoriteStar ride={ride} variant="bare" />}
    >
      <SyncBadge ride={ride} />
    </TripCard>
  );
});

export function TripsScreen({ navigation }: RouteProps<"Trips">): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const format = useFormat();
  const [chosen, setFilter] = useState<TripFilter>({});
  const filter = { ...chosen, units: format.units };
  const trips = useTrips(filter);
  const count = useTripCount(filter);
  const firstPull = useFirstPull();
  const refreshControl = useRefreshControl();
  const change = (part: TripFilter): void =>
    setFilter((current) => ({ ...current, ...part }));
  const openImport = (): void => navigation.navigate("Import");

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="title" style={styles.title}>
          {t("trips.title")}
        </Text>
        <RoundButton
          icon="tray-arrow-down"
          label={t("trips.import")}
          onPress={openImport}
        />
      </View>
      <SearchField
        label={t("trips.search")}
        maxLength={NAME_MAX_LENGTH}
        value={filter.search ?? ""}
        onChangeText={(search) => change({ search })}
      />
      <TripFilters filter={filter} onChange={change} />
      <RepairNotice />
      <StaleNotice />
      <SyncNotices />
      <TracksToCome />
      <CarryOverOffer />
      <DeletedAccountNotice />
      <ErrorNotice error={trips.error} onRetry={trips.refetch} />
      {count ? (
        <Section title={t("profile.rides")} note={format.number(count)} />
      ) : null}
    </View>
  );

  function withoutTrips(): ReactNode {
    if (trips.isError) return null;
    if (trips.isPending || trips.isPlaceholderData)
      return <Skeleton height={150} count={3} />;
    return isFiltering(filter) ? (
      <EmptyBox
        message={t("trips.noMatch")}
        action={{
          label: t("trips.filter.clearAll"),
          onPress: () => setFilter({}),
        }}
      />
    ) : (
      <EmptyBox
        message={
          firstPull ? t(`sync.firstPull.${firstPull}`) : t("trips.empty")
        }
        action={{ label: t("trips.import"), onPress: openImport }}
      />
    );
  }

  return (
    <Screen layout="bare">
      <FlatList
        data={trips.data}
        refreshControl={refreshControl}
        renderItem={({ item }) => <Trip ride={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<View>{withoutTrips()}</View>}
        onEndReached={() => {
          // A next page asked for during a re-read would cancel it, and leave the list stale.
          if (trips.hasNextPage)
            void trips.fetchNextPage({ cancelRefetch: false });
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  header: { gap: 8 },
  titleRow: { flexDirection: "row", alignItems: "center", marginBottom: 8 },
  title: { flex: 1 },
});

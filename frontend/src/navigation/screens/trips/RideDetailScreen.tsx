import type { Stored } from "@ride-tracker/core/store";
import { rankSplits } from "@ride-tracker/core/trips";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import {
  Loaded,
  PageNotice,
  Screen,
  Section,
  TitleBlock,
  useContentStyle,
} from "../../../components";
import { RideSyncNote } from "../../../components/sync/RideSyncNote";
import { space } from "../../../constants/theme";
import { useRecord } from "../../../hooks/useStoreQuery";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { FavoriteStar } from "./FavoriteStar";
import { AverageCadence, ElapsedTime } from "./FurtherFigures";
import { RideBike } from "./RideBike";
import { RideButtons } from "./RideButtons";
import { RideFigures } from "./RideFigures";
import { RideMenu } from "./RideMenu";
import { RideNotes } from "./RideNotes";
import { SplitRow } from "./SplitRow";
import { TrackSections } from "./TrackSections";

/** A list of the splits with everything else as its header, so that a long ride draws only those in view. */
function RideDetail({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.date(ride.startedAt, "dayTime");
  const contentStyle = useContentStyle();
  const splits = useMemo(() => rankSplits(ride.splits), [ride.splits]);
  const header = (
    <View style={styles.header}>
      <TitleBlock overline={date} title={ride.name} />
      <RideFigures ride={ride}>
        <ElapsedTime ride={ride} />
        <AverageCadence ride={ride} />
      </RideFigures>
      <RideSyncNote ride={ride} />
      <RideButtons ride={ride} />
      <TrackSections ride={ride} />
      <RideBike ride={ride} />
      <RideNotes ride={ride} />
      {splits.length > 0 && <Section title={t("trips.splits.title")} />}
    </View>
  );
  return (
    <Screen
      layout="bare"
      topRight={
        <>
          <FavoriteStar ride={ride} variant="card" />
          <RideMenu ride={ride} />
        </>
      }
    >
      <FlatList
        data={splits}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <SplitRow split={item} />}
        ListHeaderComponent={header}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

export function RideDetailScreen({
  route,
}: RouteProps<"RideDetail">): ReactNode {
  const { t } = useTranslation();
  const query = useRecord("ride", route.params.rideId);
  if (query.data) return <RideDetail key={query.data.id} ride={query.data} />;
  return (
    <Screen>
      <Loaded query={query}>
        {() => (
          <PageNotice
            icon="bike"
            title={t("trips.detail.missing")}
            message={t("trips.detail.missingHint")}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.section, paddingBottom: 12 },
});

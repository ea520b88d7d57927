import type { Place } from "@ride-tracker/core/contract";
import type { Position } from "@ride-tracker/core/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import {
  EmptyBox,
  Notice,
  Row,
  RowGroup,
  Skeleton,
  useContentStyle,
  type IconName,
} from "../../../components";
import { useTheme } from "../../../constants/theme";
import { usePlaceSearch } from "../../../hooks/usePlanning";
import { PlanningError } from "./PlanningError";

const ICONS: Record<Place["kind"], IconName> = {
  address: "home-outline",
  street: "road-variant",
  place: "map-marker-outline",
};

interface PlaceSuggestionsProps {
  typed: string;
  near: Position | undefined;
  onPick(place: Place): void;
}

/** Covers the planner while the rider searches. */
export function PlaceSuggestions({
  typed,
  near,
  onPick,
}: PlaceSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, error, refetch, isFetching } = usePlaceSearch(typed, near);
  const { results: places, unmatched = [] } = data ?? {};
  const contentStyle = useContentStyle();

  function content(): ReactNode {
    if (error) return <PlanningError error={error} onRetry={refetch} />;
    if (!places?.length)
      return isFetching ? (
        <Skeleton height={50} count={3} />
      ) : (
        <EmptyBox message={t("routes.planner.noPlaces")} />
      );
    return (
      <>
        {unmatched.length > 0 && (
          <Notice
            tone="warning"
            message={t("routes.planner.unmatched", {
              words: unmatched.join(" "),
            })}
          />
        )}
        <RowGroup footnote={t("map.credit")}>
          {places.map((place, index) => (
            <Row
              key={index}
              icon={ICONS[place.kind]}
              label={place.name}
              detail={place.locality ?? undefined}
              onPress={() => onPick(place)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
      contentContainerStyle={[contentStyle, { gap: 12 }]}
    >
      {content()}
    </ScrollView>
  );
}

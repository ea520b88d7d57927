import {
  GEOCODE_MAX_LENGTH,
  ROUTE_MAX_WAYPOINTS,
} from "@ride-tracker/core/contract";
import {
  addStop,
  replaceStop,
  startHere,
  stopsOf,
  type Plan,
  type PlanStop,
} from "@ride-tracker/core/routes";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import {
  BottomSheet,
  Button,
  RoundButton,
  Screen,
  SearchField,
  showToast,
} from "../../../components";
import { radius, useTheme } from "../../../constants/theme";
import { currentPosition } from "../../../device/locationAccess";
import { usePlanning } from "../../../hooks/usePlanning";
import { PlaceSuggestions } from "./PlaceSuggestions";
import { PlanPanel } from "./PlanPanel";
import { RouteMap } from "./RouteMap";
import { SaveRouteForm } from "./SaveRouteForm";
import { usePlannerView } from "./usePlannerView";

/** Clear of the search field above and the panel's corners below. */
const MAP_PADDING = { top: 84, bottom: 52 };

interface PlannerProps {
  plan: Plan;
  onChange(plan: Plan): void;
  onSaved(routeId: string): void;
}

export function Planner({ plan, onChange, onSaved }: PlannerProps): ReactNode {
  const { t } = useTranslation();
  const { raised } = useTheme();
  const planning = usePlanning(plan);
  const { route, busy } = planning;
  const stops = stopsOf(plan);
  const [typed, setTyped] = useState("");
  const [naming, setNaming] = useState(false);
  const [replacing, setReplacing] = useState<number | null>(null);
  const view = usePlannerView(route);
  const searching = typed.trim() !== "";

  function apply(changed: Plan | null): void {
    setReplacing(null);
    if (changed) onChange(changed);
    else showToast(t("routes.planner.full", { number: ROUTE_MAX_WAYPOINTS }));
  }
  const withStop = (stop: PlanStop): Plan | null =>
    replacing === null
      ? addStop(plan, stop)
      : replaceStop(plan, replacing, stop);

  function changeBySearch(changed: Plan | null): void {
    Keyboard.dismiss();
    setTyped("");
    view.refit();
    apply(changed);
  }

  function changeOnMap(changed: Plan | null): void {
    view.hold();
    apply(changed);
  }

  const locating = useMutation({
    mutationFn: currentPosition,
    onSettled: (position) =>
      position
        ? changeBySearch(startHere(plan, position))
        : showToast(t("routes.planner.noPosition")),
  });

  return (
    <Screen
      layout="bare"
      onBack={searching ? () => setTyped("") : undefined}
      topCenter={
        <View style={[raised, styles.search]}>
          <SearchField
            label={t("routes.planner.search")}
            maxLength={GEOCODE_MAX_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      }
      topRight={
        <RoundButton
          icon="crosshairs-gps"
          label={t("routes.planner.myPosition")}
          disabled={locating.isPending}
          onPress={() => locating.mutate()}
        />
      }
      footer={
        !searching && (
          <Button
            label={t("routes.planner.save")}
            disabled={!route && !busy}
            busy={busy}
            onPress={() => setNaming(true)}
          />
        )
      }
    >
      <View aria-hidden={searching} style={styles.fill}>
        <RouteMap
          geometry={route?.geometry}
          stops={stops}
          style={styles.fill}
          padding={MAP_PADDING}
          fitKey={view.fitKey}
          onPress={(position) => changeOnMap(withStop(position))}
          onMarkerMove={(index, to) =>
            changeOnMap(replaceStop(plan, index, to))
          }
        />
        <PlanPanel
          plan={plan}
          planning={planning}
          onChange={onChange}
          replacing={replacing}
          onReplace={setReplacing}
        />
      </View>
      {searching && (
        <PlaceSuggestions
          typed={typed}
          near={stops.at(-1)}
          onPick={({ lat, lon, name }) =>
            changeBySearch(withStop({ lat, lon, name }))
          }
        />
      )}
      <BottomSheet
        visible={naming}
        title={t("routes.planner.save")}
        onClose={() => setNaming(false)}
      >
        {route && (
          <SaveRouteForm
            route={route}
            destination={stops.at(-1)?.name}
            onSaved={onSaved}
          />
        )}
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { borderRadius: radius.row + 1 },
});

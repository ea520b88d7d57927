import { GEOCODE_MAX_LENGTH } from "@ride-tracker/core/contract";
import {
  addStop,
  moveStop,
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
  const view = usePlannerView(route);
  const searching = typed.trim() !== "";

  function pick({ lat, lon, name }: PlanStop): void {
    Keyboard.dismiss();
    setTyped("");
    view.refit();
    onChange(addStop(plan, { lat, lon, name }));
  }

  function changeOnMap(changed: Plan): void {
    view.hold();
    onChange(changed);
  }

  const locating = useMutation({
    mutationFn: currentPosition,
    onSettled: (position) =>
      position ? pick(position) : showToast(t("routes.planner.noPosition")),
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
          onPress={(position) => changeOnMap(addStop(plan, position))}
          onMarkerMove={(index, to) => changeOnMap(moveStop(plan, index, to))}
        />
        <PlanPanel plan={plan} planning={planning} onChange={onChange} />
      </View>
      {searching && (
        <PlaceSuggestions typed={typed} near={stops.at(-1)} onPick={pick} />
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

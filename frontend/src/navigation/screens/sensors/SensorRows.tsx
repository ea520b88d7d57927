import type { SensorKind } from "@ride-tracker/core/contract";
import { KMH_PER_MS } from "@ride-tracker/core/ride";
import type { KnownSensor } from "@ride-tracker/core/sensors";
import { toShown } from "@ride-tracker/core/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Dot,
  Icon,
  Row,
  RowGroup,
  Text,
  type ButtonProps,
  type IconName,
} from "../../../components";
import { space } from "../../../constants/theme";
import { useLiveReadings } from "../../../hooks/useSensors";
import { useFormat } from "../../../i18n";
import { WheelSheet } from "./WheelSheet";

const ICONS: Record<SensorKind, IconName> = {
  hr: "heart-pulse",
  speed_cadence: "speedometer",
  power: "lightning-bolt",
};

interface SensorRowProps {
  kind: SensorKind;
  name: string;
  detail: string;
  isLive?: boolean;
  action: ButtonProps;
}

export function SensorRow({
  kind,
  name,
  detail,
  isLive,
  action,
}: SensorRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={ICONS[kind]} size={26} />
      <View style={styles.text}>
        <Text variant="rowTitle">{name}</Text>
        <View style={styles.detail}>
          {isLive && <Dot color="live" />}
          <Text
            variant="caption"
            tabular
            color={isLive ? "text" : "secondary"}
            style={styles.text}
          >
            {detail}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        variant="outline"
        {...action}
        style={styles.action}
      />
    </View>
  );
}

export function KnownSensorCard({
  sensor,
  onForget,
}: {
  sensor: KnownSensor;
  onForget: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSizing, setSizing] = useState(false);
  const { hr, powerW, speedMs, cadence } = useLiveReadings(sensor.id);
  const live = [
    format.heartRate(hr),
    format.power(powerW),
    format.speed(speedMs && speedMs * KMH_PER_MS),
    format.cadence(cadence),
  ].filter((figure) => figure.unit);
  const reading =
    live.map((figure) => figure.text).join(" · ") || format.number(null);
  return (
    <>
      <RowGroup>
        <SensorRow
          kind={sensor.kind}
          name={sensor.name}
          isLive={live.length > 0}
          detail={sensor.deviceId ? reading : t("sensors.elsewhere")}
          action={{
            label: t("sensors.forget"),
            "aria-label": t("sensors.forgetNamed", { name: sensor.name }),
            onPress: onForget,
          }}
        />
        {sensor.kind !== "hr" && (
          <Row
            label={t("sensors.wheelSize")}
            value={`${format.plainNumber(toShown(sensor.wheelCircMm, "mm", format.units), 1)} ${format.unitName("mm")}`}
            onPress={() => setSizing(true)}
          />
        )}
      </RowGroup>
      {isSizing && (
        <WheelSheet sensor={sensor} onClose={() => setSizing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: space.row,
  },
  text: { flex: 1 },
  detail: { flexDirection: "row", alignItems: "center", gap: 6 },
  action: { alignSelf: "center" },
});

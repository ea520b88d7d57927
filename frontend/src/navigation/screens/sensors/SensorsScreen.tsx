import {
  forgetSensor,
  isPaired,
  pairSensor,
  type KnownSensor,
  type NearbySensor,
} from "@ride-tracker/core/sensors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import {
  Button,
  EmptyBox,
  ErrorNotice,
  Loaded,
  Notice,
  PermissionPrompt,
  RowGroup,
  Screen,
  Section,
  Skeleton,
} from "../../../components";
import {
  useBluetoothAccess,
  useScan,
  useSensors,
  type Scan,
} from "../../../hooks/useSensors";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { KnownSensorCard, SensorRow } from "./SensorRows";

export function SensorsScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useBluetoothAccess().data;
  const sensors = useSensors();
  const scan = useScan();
  const forget = useStoreMutation(forgetSensor);

  if (access === "denied")
    return (
      <Screen
        footer={
          <Button
            label={t("common.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        }
      >
        <PermissionPrompt
          icon="bluetooth-off"
          title={t("sensors.deniedTitle")}
          message={t("sensors.deniedMessage")}
        />
      </Screen>
    );
  const scanButton = (
    <Button
      variant="outline"
      disabled={access !== "ready"}
      label={t(scan.state === "scanning" ? "sensors.stopScan" : "sensors.scan")}
      onPress={scan.toggle}
    />
  );
  return (
    <Screen
      title={t("sensors.title")}
      hint={t("sensors.summary")}
      footer={access !== "unsupported" && scanButton}
    >
      {access === "off" && <Notice tone="warning" message={t("sensors.off")} />}
      {access === "unsupported" && (
        <Notice
          icon="bluetooth-off"
          title={t("sensors.unsupportedTitle")}
          message={t("sensors.unsupportedMessage")}
        />
      )}
      <ErrorNotice title={t("common.notSaved")} error={forget.error} />
      {access ? (
        <Loaded query={sensors}>
          {(known) => (
            <>
              {(known.length > 0 || access !== "unsupported") && (
                <Section title={t("sensors.paired")}>
                  {known.length === 0 && (
                    <EmptyBox message={t("sensors.pairedEmpty")} />
                  )}
                  {known.map((sensor) => (
                    <KnownSensorCard
                      key={sensor.id}
                      sensor={sensor}
                      onForget={() => forget.mutate(sensor.id)}
                    />
                  ))}
                </Section>
              )}
              {scan.state !== "idle" && <Nearby scan={scan} known={known} />}
            </>
          )}
        </Loaded>
      ) : (
        <Skeleton count={2} />
      )}
    </Screen>
  );
}

function Nearby({
  scan,
  known,
}: {
  scan: Scan;
  known: KnownSensor[];
}): ReactNode {
  const { t } = useTranslation();
  const pair = useStoreMutation((store, sensor: NearbySensor) =>
    pairSensor(store, sensor, t(`sensors.kinds.${sensor.kind}`)),
  );
  const unpaired = scan.found.filter((sensor) => !isPaired(sensor, known));
  if (scan.state === "done" && scan.found.length > 0 && unpaired.length === 0)
    return null;
  return (
    <Section title={t("sensors.nearby")}>
      <ErrorNotice title={t("common.notSaved")} error={pair.error} />
      {scan.state === "failed" && (
        <Notice tone="error" message={t("sensors.scanFailed")} />
      )}
      {unpaired.length > 0 ? (
        <RowGroup>
          {unpaired.map((sensor) => {
            const kind = t(`sensors.kinds.${sensor.kind}`);
            const name = sensor.name || kind;
            return (
              <SensorRow
                key={`${sensor.deviceId} ${sensor.kind}`}
                kind={sensor.kind}
                name={name}
                detail={kind}
                action={{
                  label: t("sensors.pair"),
                  "aria-label": t("sensors.pairNamed", { name }),
                  onPress: () => pair.mutate(sensor),
                }}
              />
            );
          })}
        </RowGroup>
      ) : (
        scan.state !== "failed" && (
          <EmptyBox
            message={t(
              scan.state === "scanning"
                ? "sensors.searching"
                : "sensors.noneFound",
            )}
          />
        )
      )}
    </Section>
  );
}

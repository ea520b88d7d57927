import {
  listSensors,
  type BluetoothAccess,
  type KnownSensor,
  type NearbySensor,
  type Readings,
} from "@ride-tracker/core/sensors";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useAccount } from "../context/AccountContext";
import { requestBluetoothAccess } from "../device/bluetooth/access";
import { radio } from "../device/bluetooth/radio";
import { sensorHubOf } from "../sensors";
import { useStoreQuery } from "./useStoreQuery";

const REFRESH_MS = 1000;
const SCAN_MS = 30_000;

export function useSensors(): UseQueryResult<KnownSensor[]> {
  return useStoreQuery({
    key: ["sensors"],
    kinds: ["sensor"],
    read: (store) => store.query(listSensors),
  });
}

/** Asks once, then follows what the rider changes in Settings or the quick panel. */
export function useBluetoothAccess(): UseQueryResult<BluetoothAccess> {
  const asked = useRef(false);
  return useQuery({
    queryKey: ["bluetoothAccess"],
    queryFn() {
      const prompt = !asked.current;
      asked.current = true;
      return requestBluetoothAccess(prompt);
    },
    gcTime: 0,
    refetchInterval: REFRESH_MS,
  });
}

/** Keeps the paired sensors connected, and gives one's readings. */
export function useLiveReadings(sensorId: string): Readings {
  const { store } = useAccount();
  const hub = sensorHubOf(store);
  const [now, setNow] = useState(store.environment.now);
  useEffect(() => hub.hold(), [hub]);
  useEffect(() => {
    const timer = setInterval(
      () => setNow(store.environment.now()),
      REFRESH_MS,
    );
    return () => clearInterval(timer);
  }, [store]);
  return hub.readingsAt(now, sensorId);
}

export interface Scan {
  state: "idle" | "scanning" | "done" | "failed";
  found: NearbySensor[];
  toggle(): void;
}

export function useScan(): Scan {
  const [state, setState] = useState<Scan["state"]>("idle");
  const [found, setFound] = useState<Record<string, NearbySensor>>({});
  useEffect(() => {
    if (state !== "scanning") return;
    setFound({});
    const stop = radio.scan(
      (sensor) => {
        const key = `${sensor.deviceId} ${sensor.kind}`;
        // A sensor advertises many times a second, and not always with its name.
        setFound((all) =>
          key in all && (all[key].name || !sensor.name)
            ? all
            : { ...all, [key]: sensor },
        );
      },
      () => setState("failed"),
    );
    const timer = setTimeout(() => setState("done"), SCAN_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [state]);
  return {
    state,
    found: Object.values(found),
    toggle: () => setState(state === "scanning" ? "done" : "scanning"),
  };
}

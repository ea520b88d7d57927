import { SENSOR_KINDS } from "@ride-tracker/core/contract";
import { GATT, type Radio } from "@ride-tracker/core/sensors";
import { SensorLink } from "./link";
import { bleManager } from "./manager";

export const radio: Radio = {
  scan(onFound, onError) {
    const manager = bleManager();
    const services = SENSOR_KINDS.map((kind) => GATT[kind].service);
    manager
      .startDeviceScan(services, null, (error, device) => {
        if (error || !device) return onError();
        const offered = device.serviceUUIDs?.map((uuid) => uuid.toLowerCase());
        for (const kind of SENSOR_KINDS)
          if (offered?.includes(GATT[kind].service))
            onFound({
              deviceId: device.id,
              kind,
              name: device.localName ?? device.name,
            });
      })
      .catch(onError);
    return () => void manager.stopDeviceScan().catch(() => undefined);
  },

  link(deviceId, kinds, listener) {
    const link = new SensorLink(bleManager(), deviceId, kinds, listener);
    return () => link.stop();
  },
};

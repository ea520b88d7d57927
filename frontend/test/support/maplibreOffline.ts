import { phone } from "./phone";

// The native half of MapLibre's offline packs, under the library's own JavaScript.

export const offline = (phone.offlineMaps ??= { packs: new Map(), count: 0 });

const subscribe = () => ({ remove() {} });
const nativeModule = {
  async createPack(options) {
    if (offline.fault) throw offline.fault;
    const pack = { ...options, id: `${++offline.count}`, state: "active" };
    offline.packs.set(pack.id, pack);
    return pack;
  },
  getPacks: async () => [...offline.packs.values()],
  deletePack: async (id) => void offline.packs.delete(id),
  getPackStatus: async (id) => offline.packs.get(id),
  resumePackDownload: async (id) => (offline.packs.get(id).state = "active"),
  setPackObserver: async () => true,
  onProgress: subscribe,
  onError: subscribe,
};

const FOLDER =
  "../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline";
jest.doMock(`${FOLDER}/NativeOfflineModule`, () => nativeModule);
export const { OfflineManager } = require(`${FOLDER}/OfflineManager`);

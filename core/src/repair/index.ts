export type { Disk, RawFile } from "./disk";
export { REPAIR_REPORT, type RepairReport } from "./merge";
export { openSettingsFile } from "./settingsFile";
export { deleteStore, openStore } from "./storeFiles";

import { fileURLToPath } from "node:url";

// The same from this file and from a bundle in any workspace's `dist`.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot("backend/migrations");
export const WEB_BUILD_DIR = fromRoot("frontend/dist");
export const VALHALLA_HOST = fromRoot("backend/valhalla/host.js");

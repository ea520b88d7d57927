import { buildWebIfStale } from "../../scripts/buildWeb.js";
import { bundleProgram } from "../../scripts/bundle.js";

export default async function build() {
  await Promise.all([bundleProgram("serve"), bundleProgram("ride")]);
  await buildWebIfStale();
}

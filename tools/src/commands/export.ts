import { exportAll } from "@ride-tracker/core/archive";
import { Command } from "commander";
import {
  closeSync,
  existsSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { printJson } from "../program";
import { dataOption, withStoreIn } from "./dataOption";

export const exportCommand = new Command("export")
  .description("write one zip with every ride, route and bike")
  .argument("<file>", "the zip to write")
  .addOption(dataOption())
  .action(async (file: string, { data }: { data: string }) => {
    if (!existsSync(data)) throw new Error(`There is no store in ${data}.`);
    // An earlier export stays until this one is whole.
    const unfinished = `${file}.part`;
    const descriptor = openSync(unfinished, "w", 0o600);
    try {
      const write = (bytes: Uint8Array): void =>
        writeFileSync(descriptor, bytes);
      const report = await withStoreIn(data, (store) =>
        exportAll(store, { write }),
      ).finally(() => closeSync(descriptor));
      renameSync(unfinished, file);
      printJson(report);
      if (report.withoutTrack > 0)
        console.error(
          `${report.withoutTrack} of the rides have no track in this store; "ride sync" fetches them.`,
        );
    } finally {
      rmSync(unfinished, { force: true });
    }
  });

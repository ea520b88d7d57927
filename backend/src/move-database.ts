import { existsSync } from "node:fs";
import { readConfig } from "./config/config";
import { copyDatabase } from "./database/copy";
import { clusterIn } from "./database/embedded";
import { openDatabase } from "./database/open";
import { exitWithSentence } from "./system";

async function move([databaseUrl, ...rest]: string[]): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl ?? "") || rest.length > 0)
    throw new Error(
      "Give the address of an empty database, like postgres://rides:password@localhost/rides.",
    );
  const { dataDir } = readConfig(process.env);
  if (!existsSync(clusterIn(dataDir)))
    throw new Error(`There is no embedded database in ${dataDir}.`);
  const source = await openDatabase({ dataDir });
  try {
    const target = await openDatabase({ dataDir, databaseUrl });
    console.log(
      JSON.stringify(
        await copyDatabase(source, target).finally(() => target.destroy()),
        null,
        2,
      ),
    );
    console.error(
      "Copied. Start the server with DATABASE_URL set to that address.",
    );
  } finally {
    await source.destroy();
  }
}

await move(process.argv.slice(2)).catch(exitWithSentence);

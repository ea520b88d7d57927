import { phone, phoneFile } from "./phone";

// better-sqlite3 in place of expo-sqlite, which cannot open a database under Jest.

const toNative = (value) =>
  ArrayBuffer.isView(value) ? Buffer.from(value) : value;

/** A blob after the first row is garbled, as in a browser. */
const fromNative = (row, index) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      Buffer.isBuffer(value)
        ? new Uint8Array(index ? value.length : value)
        : value,
    ]),
  );

export async function openDatabaseAsync(name) {
  const path = phoneFile(name);
  if ([...phone.connections].some((open) => open.name === path))
    throw new Error(`${name} is open already, which breaks it on Android.`);
  const connection = new phone.Sqlite(path);
  phone.connections.add(connection);
  const guarded =
    (work) =>
    async (text, params = []) => {
      await phone.beforeSql?.(name, text);
      return work(text, params.map(toNative));
    };
  return {
    execAsync: guarded((text) => void connection.exec(text)),
    runAsync: guarded((text, params) => connection.prepare(text).run(params)),
    getAllAsync: guarded((text, params) =>
      Array.from(connection.prepare(text).all(params), fromNative),
    ),
    async closeAsync() {
      phone.connections.delete(connection);
      connection.close();
    },
  };
}

export const defaultDatabaseDirectory = phone.folder;

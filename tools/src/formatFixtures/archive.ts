import { execFileSync } from "node:child_process";
import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";

/** An empty PostgreSQL holds three near-identical databases, which a wide window stores once. */
const BROTLI = {
  params: {
    [constants.BROTLI_PARAM_LGWIN]: 24,
    [constants.BROTLI_PARAM_QUALITY]: 9,
  },
};

export function packFolder(folder: string): Uint8Array {
  const tar = execFileSync(
    "tar",
    [
      "--owner=0",
      "--group=0",
      "--numeric-owner",
      "-cf",
      "-",
      "-C",
      folder,
      ".",
    ],
    { maxBuffer: Infinity },
  );
  return brotliCompressSync(tar, BROTLI);
}

export function unpackFolder(archive: Uint8Array, folder: string): void {
  execFileSync("tar", ["-xf", "-", "-C", folder], {
    input: brotliDecompressSync(archive),
  });
}

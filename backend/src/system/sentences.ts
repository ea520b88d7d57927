import { getSystemErrorMap } from "node:util";

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

/** What went wrong, on one line and without the system's codes. */
export function sentenceOf(error: unknown): string {
  const { message, code, errno, syscall, path, address, port } =
    error as SystemError;
  const subject = path ?? (port === undefined ? address : `${address}:${port}`);
  const reason =
    code === "EEXIST" && syscall === "mkdir"
      ? "not a directory"
      : getSystemErrorMap().get(errno ?? 0)?.[1];
  const text =
    subject && reason
      ? `${subject} cannot be used: ${reason}`
      : message || code || String(error);
  return text.trim().replace(/\s+/g, " ").replace(/\.?$/, ".");
}

/** Scripts depend on an error being one sentence on stderr, with a non-zero exit. */
export function exitWithSentence(error: unknown): never {
  console.error(sentenceOf(error));
  process.exit(1);
}

import type { History } from "../contract";
import type { Commit, CommitLog } from "./repository";

export function commitOf(checkpoint: string | undefined): Commit | null {
  if (!checkpoint) return null;
  const dash = checkpoint.indexOf("-");
  return {
    seq: Number(checkpoint.slice(0, dash)),
    token: checkpoint.slice(dash + 1),
  };
}

export function historyOf(
  { latest, known }: CommitLog,
  checkpoint: string | undefined,
): History {
  return {
    checkpoint: latest && `${latest.seq}-${latest.token}`,
    rewound: checkpoint !== undefined && !known,
  };
}

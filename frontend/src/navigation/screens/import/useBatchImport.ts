import { importAll, type Outcome } from "@ride-tracker/core/archive";
import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { PickedFile } from "../../../device/fileTypes";
import { useProfile } from "../../../hooks/useProfile";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { defaultRideName } from "../../../i18n/names";
import { pacedProgress } from "../../../utils/pacedProgress";

class Cancelled extends Error {}

interface BatchImport {
  /** Takes the bike. Its result says whether it ran to the end. */
  run: UseMutationResult<boolean, Error, string | null>;
  done: number;
  outcomes: Outcome[];
  cancel(): void;
}

/** Leaving the screen cancels it. */
export function useBatchImport(files: PickedFile[]): BatchImport {
  const weightKg = useProfile().data?.weightKg;
  const [progress, setProgress] = useState({
    done: 0,
    outcomes: [] as Outcome[],
  });
  const cancelled = useRef(false);
  useEffect(
    () => () => {
      cancelled.current = true;
      for (const file of files) file.release();
    },
    [files],
  );

  const run = useStoreMutation(async (store, bikeId: string | null) => {
    const outcomes: Outcome[] = [];
    const show = (done: number): void =>
      setProgress({ done, outcomes: [...outcomes] });
    const onProgress = pacedProgress((done) => {
      if (cancelled.current) throw new Cancelled();
      show(done);
    });
    cancelled.current = false;
    try {
      const onOutcome = (outcome: Outcome): unknown => outcomes.push(outcome);
      await importAll(store, files, {
        bikeId,
        weightKg,
        nameFor: defaultRideName,
        onProgress,
        onOutcome,
      });
      return true;
    } catch (error) {
      if (error instanceof Cancelled) return false;
      throw error;
    } finally {
      show(1);
    }
  });
  return { run, ...progress, cancel: () => (cancelled.current = true) };
}

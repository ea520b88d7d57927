import {
  checkFileSize,
  prepareImport,
  type OnProgress,
  type PreparedImport,
} from "@ride-tracker/core/files";
import { useEffect, useRef, useState } from "react";
import { pickRideFile } from "../device/files";
import { useProfile } from "./useProfile";

/** The screen gets a turn after this much work. */
const WORK_MS = 50;

export type FileReading =
  | { status: "none" }
  | { status: "reading"; fileName: string; done: number }
  | { status: "failed"; fileName?: string; error: unknown }
  | { status: "read"; prepared: PreparedImport };

function pacedProgress(show: (done: number) => void): OnProgress {
  let lastTurn = -Infinity;
  return async (done) => {
    if (performance.now() - lastTurn < WORK_MS) return;
    show(done);
    await new Promise((resolve) => setTimeout(resolve));
    lastTurn = performance.now();
  };
}

/** Lets the rider pick a file, and reads it. Leaving the screen abandons the work. */
export function useFileReading(): {
  reading: FileReading;
  chooseFile(): Promise<void>;
} {
  const [reading, setReading] = useState<FileReading>({ status: "none" });
  const weightKg = useProfile().data?.weightKg;
  const open = useRef(false);
  const busy = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  async function read(): Promise<void> {
    const file = await pickRideFile();
    if (!file) return;
    const fileName = file.name;
    const onProgress = pacedProgress((done) => {
      if (!open.current) throw new Error("The import was abandoned.");
      setReading({ status: "reading", fileName, done });
    });
    try {
      checkFileSize(file.size);
      await onProgress(0);
      const options = { fileName, weightKg, onProgress };
      const prepared = await prepareImport(await file.read(), options);
      setReading({ status: "read", prepared });
    } catch (error) {
      setReading({ status: "failed", fileName, error });
    } finally {
      file.release();
    }
  }

  return {
    reading,
    chooseFile: async () => {
      // The picker refuses a second call while it is open.
      if (busy.current) return;
      busy.current = true;
      await read().catch((error) => setReading({ status: "failed", error }));
      busy.current = false;
    },
  };
}

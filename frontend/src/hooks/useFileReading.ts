import { isZip } from "@ride-tracker/core/archive";
import {
  checkFileSize,
  prepareImport,
  type PreparedImport,
} from "@ride-tracker/core/files";
import { useEffect, useRef, useState } from "react";
import { pickRideFiles } from "../device/files";
import type { PickedFile } from "../device/fileTypes";
import { defaultRideName } from "../i18n/names";
import { pacedProgress } from "../utils/pacedProgress";
import { useProfile } from "./useProfile";

export type FileReading =
  | { status: "none" }
  | { status: "reading"; fileName: string; done: number }
  | { status: "failed"; fileName?: string; error: unknown }
  | { status: "read"; prepared: PreparedImport }
  | { status: "batch"; files: PickedFile[] };

/** Lets the rider pick files, and reads one that comes alone. Leaving the screen abandons the work. */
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
    const files = await pickRideFiles();
    const [file] = files;
    if (!file) return;
    if (files.length > 1 || (await isZip(file)))
      return setReading({ status: "batch", files });
    const fileName = file.name;
    const onProgress = pacedProgress((done) => {
      if (!open.current) throw new Error("The import was abandoned.");
      setReading({ status: "reading", fileName, done });
    });
    try {
      checkFileSize(file.size);
      await onProgress(0);
      const options = {
        fileName,
        weightKg,
        nameFor: defaultRideName,
        onProgress,
      };
      const prepared = await prepareImport(
        await file.read(0, file.size),
        options,
      );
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

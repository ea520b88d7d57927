import { ApiFailure } from "@ride-tracker/core/api";
import type { Ride } from "@ride-tracker/core/contract";
import { rideFileName, writeGpx } from "@ride-tracker/core/files";
import {
  isGone,
  loadRideOriginal,
  loadRideTrack,
} from "@ride-tracker/core/sync";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../context/AccountContext";
import { shareFile } from "../device/files";
import { FILE_TYPES } from "../device/fileTypes";

type ExportedRide = Pick<Ride, "name" | "startedAt"> & { id: string };

export interface RideExport {
  exportRide(ride: ExportedRide): void;
  isPending: boolean;
  /** Why the last export failed, ready to show. */
  errorMessage: string | null;
}

/** Shares a ride as GPX, or as the FIT file that it was imported from. */
export function useRideExport(format: keyof typeof FILE_TYPES): RideExport {
  const { t } = useTranslation();
  const { store, api } = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (ride: ExportedRide) =>
      shareFile({
        ...FILE_TYPES[format],
        name: rideFileName(ride, format),
        content:
          format === "gpx"
            ? writeGpx(ride.name, await loadRideTrack(store, api, ride.id))
            : await loadRideOriginal(store, api, ride.id),
      }),
  });
  const offline = error instanceof ApiFailure && error.kind === "outage";
  return {
    exportRide: mutate,
    isPending,
    errorMessage:
      error &&
      t(
        isGone(error)
          ? "files.export.gone"
          : `files.export.${offline ? "offline" : "failed"}`,
      ),
  };
}

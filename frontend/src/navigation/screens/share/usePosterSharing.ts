import type { Ride } from "@ride-tracker/core/contract";
import { rideFileName } from "@ride-tracker/core/files";
import {
  keepPoster,
  readKeptPoster,
  releasePoster,
} from "@ride-tracker/core/poster";
import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { uploadImage } from "../../../api/media";
import { showToast } from "../../../components";
import { useAccount } from "../../../context/AccountContext";
import { shareFile } from "../../../device/files";
import type { FileToShare } from "../../../device/fileTypes";

type PosterRide = Pick<Ride, "name" | "startedAt"> & { id: string };

export function posterFile(ride: PosterRide, jpeg: Uint8Array): FileToShare {
  return {
    name: rideFileName(ride, "jpg"),
    mimeType: "image/jpeg",
    uti: "public.jpeg",
    content: jpeg,
  };
}

export interface PosterSharing {
  /** Opens the system's share sheet, and uploads meanwhile. Rejects only if the sheet cannot open. */
  share(jpeg: Uint8Array): Promise<void>;
  /** A poster whose upload failed, in this launch or an earlier one. */
  kept: Uint8Array | null;
  uploadError: Error | null;
  discard(jpeg: Uint8Array): Promise<void>;
}

export function usePosterSharing(ride: PosterRide): PosterSharing {
  const { t } = useTranslation();
  const { store, api } = useAccount();
  const queryClient = useQueryClient();
  const key = ["keptPoster", ride.id];
  const kept = useQuery({
    queryKey: key,
    queryFn: () => readKeptPoster(store, ride.id),
    gcTime: 0,
  });
  const refresh = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: key });
  const upload = useMutation({
    mutationKey: key,
    async mutationFn(jpeg: Uint8Array) {
      // A full phone is one more reason to get the poster to the server.
      await keepPoster(store, ride.id, jpeg).catch(console.warn);
      await uploadImage(api, ride.id, jpeg);
      await releasePoster(store, ride.id, jpeg);
    },
    onSuccess: () => showToast(t("share.uploaded")),
    onSettled: refresh,
  });
  const isUploading = useIsMutating({ mutationKey: key }) > 0;
  return {
    share(jpeg) {
      upload.mutate(jpeg);
      return shareFile(posterFile(ride, jpeg));
    },
    kept: isUploading ? null : (kept.data ?? null),
    uploadError: upload.error,
    discard: (jpeg) => releasePoster(store, ride.id, jpeg).then(refresh),
  };
}

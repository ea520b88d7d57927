import { defaultBikeId } from "@ride-tracker/core/garage";
import type { RideChoice } from "@ride-tracker/core/recorder";
import type { UseMutationResult } from "@tanstack/react-query";
import { rideControls } from "../recorder";
import { useStoreMutation } from "./useStoreMutation";

type StartOptions = Pick<RideChoice, "routeId"> & { simulated?: boolean };

/** Starts a ride on the bike that was ridden last. */
export function useStartRide(): UseMutationResult<void, Error, StartOptions> {
  return useStoreMutation(async (store, options: StartOptions) => {
    const bikeId = await store.query(defaultBikeId);
    await rideControls.start({ ...options, bikeId });
  });
}

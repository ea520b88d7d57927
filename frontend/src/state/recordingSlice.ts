import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type {
  LiveRide,
  OutlinePoint,
  RideStatus,
  RideWarning,
} from "@ride-tracker/core/recorder";

/** A mirror of the signed-in account's unfinished ride. The store holds the ride itself. */
export interface RecordingState {
  /** The store has been asked for an unfinished ride. */
  ready: boolean;
  ride: LiveRide | null;
  outline: OutlinePoint[];
  /** The ride was found at launch, and the rider has yet to resume or finish it. */
  recovered: boolean;
  /** The status of the ride whose session has expired, and which goes on behind Welcome. */
  signedOutRide: RideStatus | null;
  warnings: RideWarning[];
}

const initialState: RecordingState = {
  ready: false,
  ride: null,
  outline: [],
  recovered: false,
  signedOutRide: null,
  warnings: [],
};

export const recordingSlice = createSlice({
  name: "recording",
  initialState,
  reducers: {
    recordingMirrored: (_, action: PayloadAction<RecordingState>) =>
      action.payload,
  },
});

export const { recordingMirrored } = recordingSlice.actions;

import { combineReducers } from "@reduxjs/toolkit";
import { draftsSlice } from "./drafts";
import { recordingSlice } from "./recordingSlice";
import { retrySchedulesSlice, syncingSlice } from "./syncSlices";

export const rootReducer = combineReducers({
  drafts: draftsSlice.reducer,
  recording: recordingSlice.reducer,
  retrySchedules: retrySchedulesSlice.reducer,
  syncing: syncingSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** AsyncStorage can lose these, so none may be the only copy of anything. */
export const PERSISTED_SLICES: (keyof RootState)[] = [
  "drafts",
  "retrySchedules",
];

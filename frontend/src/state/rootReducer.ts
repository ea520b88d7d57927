import { combineReducers } from "@reduxjs/toolkit";
import { draftsSlice } from "./drafts";

export const rootReducer = combineReducers({
  drafts: draftsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** AsyncStorage can lose these, so none may be the only copy of anything. */
export const PERSISTED_SLICES: (keyof RootState)[] = ["drafts"];

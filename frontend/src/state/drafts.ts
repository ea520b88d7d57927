import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { accountWiped } from "./actions";

/** A cleared draft keeps its revision, so that an older copy cannot come back. */
export interface DraftCopy {
  revision: number;
  value?: unknown;
}

type DraftsByUser = Record<string, Record<string, DraftCopy | undefined>>;

export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {} as DraftsByUser,
  reducers: {
    draftSeen(
      state,
      action: PayloadAction<{ userId: string; key: string; copy: DraftCopy }>,
    ) {
      const { userId, key, copy } = action.payload;
      const drafts = (state[userId] ??= {});
      if (copy.revision > (drafts[key]?.revision ?? 0)) drafts[key] = copy;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountWiped, (state, { payload: userId }) => {
      delete state[userId];
    }),
});

export const { draftSeen } = draftsSlice.actions;

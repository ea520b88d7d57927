import { createAction, createSlice } from "@reduxjs/toolkit";
import type { QueueStatus, RetrySchedule } from "@ride-tracker/core/sync";
import { accountWiped } from "./actions";

export const queueReported = createAction<QueueStatus & { userId: string }>(
  "sync/reported",
);

/** By user id. Persisted; what is owed is in the store, so losing this loses no ride. */
export const retrySchedulesSlice = createSlice({
  name: "retrySchedules",
  initialState: {} as Record<string, RetrySchedule | null | undefined>,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(queueReported, (state, { payload }) => ({
        ...state,
        [payload.userId]: payload.schedule,
      }))
      .addCase(accountWiped, (state, { payload: userId }) => ({
        ...state,
        [userId]: undefined,
      })),
});

export const syncingSlice = createSlice({
  name: "syncing",
  initialState: { syncing: false, uploadPercent: null } as Omit<
    QueueStatus,
    "schedule"
  >,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(queueReported, (state, { payload }) => {
      state.syncing = payload.syncing;
      state.uploadPercent = payload.uploadPercent;
    }),
});

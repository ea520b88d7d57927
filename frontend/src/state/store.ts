import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { persistReducer, persistStore } from "redux-persist";
import { PERSISTED_SLICES, rootReducer, type RootState } from "./rootReducer";

export const reduxStore = configureStore({
  reducer: persistReducer(
    {
      key: "root",
      storage: AsyncStorage,
      whitelist: PERSISTED_SLICES,
      // By default a slow read is given up on, and the saved state overwritten.
      timeout: 0,
      writeFailHandler: console.warn,
    },
    rootReducer,
  ),
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }),
});

const rehydrated = new Promise<void>((resolve) => {
  persistStore(reduxStore, null, resolve);
});

export function whenRehydrated(): Promise<void> {
  return rehydrated;
}

export const useAppSelector = useSelector.withTypes<RootState>();

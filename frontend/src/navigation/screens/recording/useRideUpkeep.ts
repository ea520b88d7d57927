import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { clearGuidanceAlert } from "../../../guidance/alerts";
import { useAppSelector } from "../../../state/store";

/** Opens the offer of a recovered ride, and clears alerts that the screen now shows itself. Mount once. */
export function useRideUpkeep(): void {
  const navigation = useNavigation();
  const recovered = useAppSelector((state) => state.recording.recovered);
  useEffect(() => {
    if (recovered) navigation.navigate("Recording", undefined, { pop: true });
  }, [recovered, navigation]);
  useEffect(() => {
    const appState = AppState.addEventListener("change", (status) => {
      if (status === "active") clearGuidanceAlert();
    });
    return () => appState.remove();
  }, []);
}

export { SIMULATOR_ENABLED as canSimulate } from "../constants/config";
export { rideControls } from "./controls";
export { useRecorder } from "./useRecorder";

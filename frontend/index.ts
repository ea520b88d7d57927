// First, so that the task is defined before the system can deliver a fix.
import "./src/recorder/locationTask";
import "./src/sync/backgroundTask";
import { registerRootComponent } from "expo";
import { App } from "./src/App";

registerRootComponent(App);

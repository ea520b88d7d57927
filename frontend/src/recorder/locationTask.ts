import { defineLocationTask } from "../device/locationUpdates";
import { deliverFixes } from "./delivery";

// At load, because the system unregisters a task that is not defined when a fix arrives.
defineLocationTask(deliverFixes);

import { defineBackgroundWork } from "../device/backgroundWork";
import { syncNow } from "./queue";

defineBackgroundWork(() => syncNow("background"));

export * from "./endpoints";
export * from "./repository";
export * from "./service";
export * from "./settle";

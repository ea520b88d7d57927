export { default as common } from "./common.json";
export { default as errors } from "./errors.json";
export { default as faults } from "./faults.json";
export { default as map } from "./map.json";
export { default as recorder } from "./recorder.json";
export { default as tabs } from "./tabs.json";
export { default as units } from "./units.json";
export { default as validation } from "./validation.json";

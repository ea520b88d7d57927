export { prepareCourse, type Course, type CourseTurn } from "./course";
export * from "./guidance";
export { turnTypeOf } from "./turnsFromShape";
export * from "./cues";
export type { WayBack } from "./wayBack";

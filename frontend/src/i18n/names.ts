import { LANGUAGES, type Component } from "@ride-tracker/core/contract";
import { partOfDay } from "@ride-tracker/core/ride";
import { t } from ".";

export function defaultRideName(startedAt: number): string {
  return t(`recording.finish.defaultName.${partOfDay(startedAt)}`);
}

/** A name that was suggested, in whatever language, follows the rider's. One that they typed stays. */
export function partName({
  kind,
  label,
}: Pick<Component, "kind" | "label">): string {
  const key = `garage.kinds.${kind}` as const;
  return LANGUAGES.some((lng) => t(key, { lng }) === label) ? t(key) : label;
}

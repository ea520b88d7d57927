import type { Progress, Status } from "@ride-tracker/core/progress";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n";

interface StandingText {
  toNextLevel(progress: Progress): string;
  tier(status: Status): string;
  toNextTier(status: Status): string;
}

/** The lines that Home and Achievements both say about a level and a status. */
export function useStandingText(): StandingText {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    toNextLevel: ({ level: { level, nextKm }, total }) =>
      nextKm === null
        ? t("progress.topLevel")
        : t("progress.toLevel", {
            distance: format.kilometersLeft(nextKm - total.km).text,
            level: level + 1,
          }),
    tier: ({ tier }) => t(tier ? `progress.tier.${tier}` : "progress.noTier"),
    toNextTier: ({ km, next }) =>
      next
        ? t(`progress.toTier.${next.tier}`, {
            distance: format.kilometersLeft(next.km - km).text,
          })
        : t("progress.topTier"),
  };
}

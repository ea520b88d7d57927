import type { RideFigures } from "@ride-tracker/core/contract";
import { useTranslation } from "react-i18next";
import { useFormat, type Figure } from ".";

/** Each figure's label and format, so that every screen words it alike. */
const FIGURES = {
  distanceM: ["distance", "distance"],
  movingSec: ["time", "duration"],
  ascentM: ["ascent", "height"],
  avgKmh: ["avgSpeed", "speed"],
  maxKmh: ["maxSpeed", "speed"],
  kcal: ["calories", "energy"],
  avgHr: ["avgHr", "heartRate"],
  maxHr: ["maxHr", "heartRate"],
  avgPowerW: ["avgPower", "power"],
} as const;

type FigureName = keyof typeof FIGURES;
export const FIGURE_NAMES = Object.keys(FIGURES) as FigureName[];

export function useRideFigure(
  ride: Pick<RideFigures, FigureName>,
): (name: FigureName) => { label: string; figure: Figure } {
  const { t } = useTranslation();
  const format = useFormat();
  return (name) => {
    const [label, formatter] = FIGURES[name];
    return {
      label: t(`trips.figure.${label}`),
      figure: format[formatter](ride[name]),
    };
  };
}

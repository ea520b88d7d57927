import { RADIANS_PER_DEGREE, degreesBetween, type Position } from "../geo";

/** SVG path data for the lines, north up, as large as fits in the middle of the box. */
export function trackPath(
  lines: readonly (readonly Position[])[],
  width: number,
  height: number,
): string {
  const origin = lines.flat()[0];
  if (!origin) return "";
  const squeeze = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const flat = lines.map((line) =>
    line.map(({ lat, lon }) => ({
      x: degreesBetween(origin.lon, lon) * squeeze,
      y: origin.lat - lat,
    })),
  );
  const extent = (axis: "x" | "y"): { middle: number; size: number } => {
    const values = flat.flat().map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, size: max - min || Number.EPSILON };
  };
  const [across, down] = [extent("x"), extent("y")];
  const scale = Math.min(width / across.size, height / down.size);
  const place = ({ x, y }: { x: number; y: number }): string =>
    [
      width / 2 + (x - across.middle) * scale,
      height / 2 + (y - down.middle) * scale,
    ]
      .map((value) => Math.round(value * 10) / 10)
      .join(" ");
  return flat.map((line) => `M${line.map(place).join("L")}`).join("");
}

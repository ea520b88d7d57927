import { mean } from "@ride-tracker/core/numbers";
import { HEIGHT_INTERVAL_M, type Leg } from "./leg";

/** What Valhalla reports where it had no elevation tile. */
const NO_HEIGHT_M = -499;
/** SRTM sees treetops and valley sides, so heights are averaged over this many samples each way. */
const SMOOTHING_SAMPLES = 4;
const GRADE_SAMPLES = 10;

function heightAt(heights: number[], alongM: number): number {
  const at = Math.min(alongM / HEIGHT_INTERVAL_M, heights.length - 1);
  const [before, after] = [heights[Math.floor(at)], heights[Math.ceil(at)]];
  return before + (after - before) * (at % 1);
}

/** The ground along a whole route. */
export class HeightProfile {
  private constructor(readonly samples: number[]) {}

  /** `null` unless the height is known all the way. */
  static of(legs: Leg[]): HeightProfile | null {
    const isKnown = ({ heights }: Leg): boolean =>
      heights.length > 0 && heights.every((height) => height > NO_HEIGHT_M);
    if (!legs.every(isKnown)) return null;
    const raw: number[] = [];
    let carriedM = 0;
    for (const { points, heights } of legs) {
      const endM = points[points.length - 1].alongM;
      let alongM = points[0].alongM + carriedM;
      for (; alongM <= endM; alongM += HEIGHT_INTERVAL_M)
        raw.push(heightAt(heights, alongM));
      carriedM = alongM - endM;
    }
    return new HeightProfile(
      raw.map((_, index) => {
        // Narrower towards the ends, which keeps their own heights.
        const reach = Math.min(
          SMOOTHING_SAMPLES,
          index,
          raw.length - 1 - index,
        );
        const around = raw.slice(index - reach, index + reach + 1);
        return mean(around);
      }),
    );
  }

  at(alongM: number): number {
    return Math.round(heightAt(this.samples, alongM) * 10) / 10;
  }

  /** Rise over run, for every 300 m of the route. */
  grades(): number[] {
    return this.samples
      .slice(GRADE_SAMPLES)
      .map(
        (height, index) =>
          (height - this.samples[index]) / (GRADE_SAMPLES * HEIGHT_INTERVAL_M),
      );
  }
}

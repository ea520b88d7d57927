/** The rides on one bike that started at or after `from` and before `to`, in ms since 1970. */
interface Span {
  bikeId: string;
  from: number;
  to: number;
}

/**
 * The distance ridden in each span. A bike's spans come in order and leave no
 * gap. Each ride is rounded to a whole meter first, so that every database
 * arrives at the same sum.
 */
export type MeterReader = (spans: Span[]) => Promise<number[]>;

/** The meters ridden on a bike before a moment, or in all. */
export type Odometer = (bikeId: string, before?: string | null) => number;

const FOREVER = Number.MAX_SAFE_INTEGER;

/** Reads each bike's odometer at the given instants. No ride is summed twice, however many there are. */
export async function readOdometer(
  instantsByBike: Map<string, string[]>,
  readMeters: MeterReader,
): Promise<Odometer> {
  const spans = [...instantsByBike].flatMap(([bikeId, instants]) => {
    const ends = [...new Set(instants.map(Date.parse)), FOREVER];
    return ends
      .sort((a, b) => a - b)
      .map((to, index) => ({ bikeId, from: ends[index - 1] ?? -FOREVER, to }));
  });
  const meters = spans.length > 0 ? await readMeters(spans) : [];
  const readings = new Map<string, number>();
  spans.forEach(({ bikeId, from, to }, index) => {
    const earlier = readings.get(`${bikeId} ${from}`) ?? 0;
    readings.set(`${bikeId} ${to}`, earlier + meters[index]);
  });
  return (bikeId, before) =>
    readings.get(`${bikeId} ${before ? Date.parse(before) : FOREVER}`) ?? 0;
}

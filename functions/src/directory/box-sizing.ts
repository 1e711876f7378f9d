import { clamp } from 'es-toolkit';

const INITIAL_HALF_WIDTH_KM = 0.5;
const MIN_HALF_WIDTH_KM = 0.001;

/** Entries that share coordinates make the count jump, so an acceptable size may not exist. */
const MAX_COUNT_QUERIES = 8;

/** The acceptable number of added entries, as a fraction of `addedCount`. */
const MIN_FRACTION = 0.85;
const MAX_FRACTION = 1.25;

/** A small count is a poor estimate of density, and a large box costs more to count. */
const MAX_GROWTH_FACTOR = 4;

interface BoxRequest {
  /** The half-width of the box that is being widened, or 0 for the first box. */
  innerKm: number;
  innerCount: number;
  /** The number of entries to add to `innerCount`. */
  addedCount: number;
  maxKm: number;
}

/**
 * Finds the half-width of a box that holds about `innerCount + addedCount` entries. A count query
 * is billed one read per 1,000 index entries, so sizing a box is cheaper than fetching a wrong one.
 */
export async function findHalfWidthKm(
  countEntriesInBox: (halfWidthKm: number) => Promise<number>,
  { innerKm, innerCount, addedCount, maxKm }: BoxRequest,
): Promise<number> {
  const estimateHalfWidthKm = (km: number, count: number): number =>
    km * Math.min(Math.sqrt((innerCount + addedCount) / count), MAX_GROWTH_FACTOR);

  let lowerBoundKm = innerKm;
  let upperBoundKm = Infinity;
  let estimateKm = innerKm > 0 ? estimateHalfWidthKm(innerKm, innerCount) : INITIAL_HALF_WIDTH_KM;

  for (let queryIndex = 0; queryIndex < MAX_COUNT_QUERIES; queryIndex += 1) {
    const halfWidthKm = clamp(estimateKm, MIN_HALF_WIDTH_KM, maxKm);
    const count = await countEntriesInBox(halfWidthKm);
    const fraction = (count - innerCount) / addedCount;

    if (fraction > MAX_FRACTION) upperBoundKm = halfWidthKm;
    else if (fraction < MIN_FRACTION && halfWidthKm < maxKm) lowerBoundKm = halfWidthKm;
    else return halfWidthKm;

    estimateKm =
      fraction > 0 ? estimateHalfWidthKm(halfWidthKm, count) : halfWidthKm * MAX_GROWTH_FACTOR;
    // Rescaling assumes uniform density. Where it leaves the known bounds, bisect them instead.
    if (estimateKm <= lowerBoundKm || estimateKm >= upperBoundKm) {
      estimateKm = (lowerBoundKm + upperBoundKm) / 2;
    }
  }
  return Number.isFinite(upperBoundKm) ? upperBoundKm : lowerBoundKm;
}

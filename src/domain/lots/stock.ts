import { groupByKey, sumBy } from '../collections';
import { getGrams } from '../harvests/yields';
import type { Delivery, JarRun, Lot } from '../records/registry';

export type JarQuantity = Pick<JarRun, 'jarCount' | 'jarGrams'>;
type DeliveryQuantity = Pick<Delivery, 'jarCount' | 'jarGrams' | 'bulkKg'>;

export interface LotStock {
  /** Honey that is neither in jars nor delivered. */
  bulkGrams: number;
  /** The sizes that have jars left, smallest first. */
  jars: JarQuantity[];
  totalGrams: number;
  /** The weight by which jar runs and deliveries exceed what the lot held. */
  excessGrams: number;
}

export function sumJarGrams(quantities: readonly JarQuantity[]): number {
  return Math.round(sumBy(quantities, ({ jarCount, jarGrams }) => jarCount * jarGrams));
}

/** Returns null for a delivery in bulk. */
export function getDeliveredJars({ jarCount, jarGrams }: DeliveryQuantity): JarQuantity | null {
  return jarCount === null || jarGrams === null ? null : { jarCount, jarGrams };
}

function sumBulkGrams(deliveries: readonly DeliveryQuantity[]): number {
  return sumBy(deliveries, ({ bulkKg }) => getGrams({ weightKg: bulkKg ?? 0 }));
}

function listDeliveredJars(deliveries: readonly DeliveryQuantity[]): JarQuantity[] {
  return deliveries.flatMap((delivery) => getDeliveredJars(delivery) ?? []);
}

export function sumDeliveredGrams(deliveries: readonly DeliveryQuantity[]): number {
  return sumBulkGrams(deliveries) + sumJarGrams(listDeliveredJars(deliveries));
}

/** Returns jars filled minus jars delivered, by size. A count is negative when more left than were filled. */
function listJarBalances(jarRuns: readonly JarQuantity[], deliveries: readonly DeliveryQuantity[]): JarQuantity[] {
  const removals = listDeliveredJars(deliveries).map((jars) => ({ ...jars, jarCount: -jars.jarCount }));
  return [...groupByKey([...jarRuns, ...removals], ({ jarGrams }) => jarGrams)]
    .map(([jarGrams, changes]) => ({
      jarGrams,
      jarCount: sumBy(changes, ({ jarCount }) => jarCount),
    }))
    .sort((left, right) => left.jarGrams - right.jarGrams);
}

export function computeLotStock(
  lot: Pick<Lot, 'weightKg' | 'isFinished'>,
  jarRuns: readonly JarQuantity[],
  deliveries: readonly DeliveryQuantity[],
): LotStock {
  const bulkBalance = getGrams(lot) - sumJarGrams(jarRuns) - sumBulkGrams(deliveries);
  const jarBalances = listJarBalances(jarRuns, deliveries);
  const missingJarGrams = Math.abs(sumJarGrams(jarBalances.filter(({ jarCount }) => jarCount < 0)));
  const excessGrams = Math.max(0, -bulkBalance) + missingJarGrams;
  if (lot.isFinished) return { bulkGrams: 0, jars: [], totalGrams: 0, excessGrams };

  const bulkGrams = Math.max(0, bulkBalance);
  const jars = jarBalances.filter(({ jarCount }) => jarCount > 0);
  return { bulkGrams, jars, totalGrams: bulkGrams + sumJarGrams(jars), excessGrams };
}

export function countFillableJars({ bulkGrams }: LotStock, jarGrams: number): number {
  // `bulkGrams` is rounded, and a jar in ounces is not a whole number of grams.
  return Math.floor((bulkGrams + 0.5) / jarGrams);
}

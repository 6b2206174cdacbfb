import type { ReadingInput } from '../../src/domain/sensors/reading';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { RegisteredScale } from '../../src/server/features/sensors/scale-registry';
import type { Router } from '../../src/server/http/router';
import { simulateReading, simulateReadings } from './hive-model';

/** Short enough to count as little history, so that a swarm is urgent at any hour. */
const INITIAL_HISTORY_MS = 3 * HOUR_MS;
const READING_INTERVAL_MS = 5 * MINUTE_MS;
const SWARM_KG = 2.6;

/** Sends its readings through `POST /ingest`, as a real scale does. */
export class SimulatedScale {
  private lastReadingAt = Date.now() - INITIAL_HISTORY_MS;
  private lostKg = 0;

  constructor(
    private readonly router: Router,
    readonly registration: RegisteredScale,
  ) {}

  /** Sends what the scale measured since its last upload. Resolves to the current weight, or null when unpaired. */
  async sendReadings({ hasSwarmed }: { hasSwarmed: boolean }): Promise<number | null> {
    const now = Date.now();
    const lostKg = this.lostKg + (hasSwarmed ? SWARM_KG : 0);
    const backlog = simulateReadings(this.lastReadingAt + READING_INTERVAL_MS, now - 1, READING_INTERVAL_MS);
    const current = simulateReading(now);
    const weightKg = current.weightKg - lostKg;
    const isPaired = await this.postReadings([
      ...backlog.map((reading) => ({ ...reading, weightKg: reading.weightKg - this.lostKg })),
      { ...current, weightKg },
    ]);
    if (!isPaired) return null;
    this.lastReadingAt = now;
    if (hasSwarmed) this.lostKg = lostKg;
    return weightKg;
  }

  private async postReadings(readings: ReadingInput[]): Promise<boolean> {
    const { serial, secret } = this.registration;
    const headers = { 'x-device-serial': serial, 'x-device-secret': secret };
    const response = await this.router.inject({ method: 'POST', url: '/ingest', headers, body: readings });
    if (response.statusCode === 404) return false;
    if (response.statusCode !== 200)
      throw new Error(`POST /ingest returned status ${response.statusCode}: ${response.body}`);
    return true;
  }
}

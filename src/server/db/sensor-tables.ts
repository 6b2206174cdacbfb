import type { Generated } from 'kysely';

interface MeasurementColumns {
  owner_id: string;
  hive_id: string;
  at: number;
  weight_kg: number | null;
  temp_in_c: number | null;
  temp_out_c: number | null;
}

export interface SensorTables {
  scales: { serial: string; secret_hash: string; pairing_code_hash: string | null; keeper_id: string | null };
  pairings: {
    /** The id of the synced `sensors` record. */
    sensor_id: string;
    serial: string;
    owner_id: string;
    hive_id: string;
    paired_at: number;
    ended_at: number | null;
    last_reading_at: number | null;
    next_detection_at: Generated<Date>;
    /** Set when the owner has exceeded the reading quota. */
    suspended_until: Date | null;
  };
  readings: MeasurementColumns & {
    source: string;
    sensor_id: string | null;
    battery: number | null;
    battery_volts: number | null;
  };
  daily_summaries: MeasurementColumns & { reading_count: number };
}

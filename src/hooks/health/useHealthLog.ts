import type { UseQueryResult } from '@tanstack/react-query';

import { readHealthTargets } from '@/db/healthTargets';
import { listRecords } from '@/db/recordQueries';
import { listLatestVitalReadings } from '@/db/vitalReadings';
import { listLatestWeighIns } from '@/db/weightEntries';
import type { LipidResult } from '@/domain/health/lipidResult';
import type { Medicine } from '@/domain/health/medicine';
import type { HealthTargets } from '@/domain/health/targets';
import type { VitalMeasurement, VitalReading } from '@/domain/health/vitals';
import type { WeightEntry } from '@/domain/health/weightEntry';
import type { SqlReader } from '@/sql/connection';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

const LATEST_WEIGH_IN_COUNT = 3;

export interface HealthLog {
  /** Oldest first. */
  panels: LipidResult[];
  /** Newest first. */
  latestWeighIns: WeightEntry[];
  medicines: Medicine[];
  targets: HealthTargets;
  latestVitals: VitalReading[];
  vitalTargets: VitalMeasurement[];
}

async function loadHealthLog(reader: SqlReader): Promise<HealthLog> {
  const [panels, latestWeighIns, medicines, targets, latestVitals, vitalTargets] =
    await Promise.all([
      listRecords(reader, 'lipidResults'),
      listLatestWeighIns(reader, LATEST_WEIGH_IN_COUNT),
      listRecords(reader, 'medicines'),
      readHealthTargets(reader),
      listLatestVitalReadings(reader),
      listRecords(reader, 'vitalTargets'),
    ]);
  return { panels, latestWeighIns, medicines, targets, latestVitals, vitalTargets };
}

export function useHealthLog(): UseQueryResult<HealthLog> {
  return useDatabaseQuery({
    key: ['healthLog'],
    tables: [
      'lipidResults',
      'weightEntries',
      'medicines',
      'healthTargets',
      'vitalReadings',
      'vitalTargets',
    ],
    load: loadHealthLog,
  });
}

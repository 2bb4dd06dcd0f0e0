import fc from 'fast-check';

import { DAY_MS } from '../../server/durations';

export const DEVICE_COUNT = 3;
/** Few records, so that devices often edit the same one. */
const RECORD_COUNT = 6;

export interface Edit {
  recordIndex: number;
  isDelete: boolean;
}

/** What happens to one request of a sync. */
export type Fault =
  | { kind: 'none' | 'lostRequest' | 'lostReply' | 'repeat' | 'delayedRepeat' | 'serverRestore' }
  | { kind: 'concurrentEdit'; edit: Edit };

export type Action =
  | { kind: 'edit'; edit: Edit }
  | { kind: 'sync'; faults: Fault[]; pageSize: number }
  | { kind: 'restart' | 'wipe' | 'serverBackup' | 'serverRestore' };

export interface Scenario {
  /** One value for each device. */
  clockErrorsMs: number[];
  steps: { deviceIndex: number; action: Action }[];
}

const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  recordIndex: fc.nat(RECORD_COUNT - 1),
  isDelete: fc.constantFrom(false, false, true),
});

const faultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('none') }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constantFrom('lostRequest', 'lostReply', 'repeat', 'delayedRepeat', 'serverRestore'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('concurrentEdit'), edit: editArbitrary }) },
);

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('edit'), edit: editArbitrary }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      faults: fc.array(faultArbitrary, { maxLength: 4 }),
      pageSize: fc.integer({ min: 1, max: RECORD_COUNT }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('restart', 'wipe', 'serverBackup', 'serverRestore'),
    }),
  },
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  clockErrorsMs: fc.array(fc.constantFrom(0, DAY_MS, -DAY_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action: actionArbitrary }), {
    maxLength: 50,
    size: 'max',
  }),
});

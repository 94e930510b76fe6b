import fc from 'fast-check';

const DEVICE_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const EDIT_KINDS = [
  'createEntry',
  'editNote',
  'toggleGross',
  'markReceived',
  'reverseReceipts',
  'markPaid',
  'deleteEntry',
  'deleteEntryAndUndo',
  'createSource',
  'renameSource',
  'deleteSource',
] as const;

export interface Edit {
  kind: (typeof EDIT_KINDS)[number];
  /** Selects the record, modulo the number that the device shows. */
  targetIndex: number;
}

export type RequestName = 'POST /sync/push' | 'GET /sync/pull';

export type Action =
  | { type: 'edit'; edit: Edit }
  | { type: 'editDuringSync'; edit: Edit; requestName: RequestName }
  | { type: 'otherDeviceSyncsDuringSync'; edit: Edit; requestName: RequestName }
  | { type: 'loseResponse'; requestName: RequestName }
  | { type: 'crashAtWrite'; writeCount: number }
  | { type: 'setClockSkew'; skewMs: number }
  | { type: 'sync' | 'disconnect' | 'reconnect' | 'restart' | 'revokeToken' };

export interface Step {
  deviceIndex: number;
  action: Action;
}

const edit = fc.record({ kind: fc.constantFrom(...EDIT_KINDS), targetIndex: fc.nat(2) });
const requestName = fc.constantFrom<RequestName>('POST /sync/push', 'GET /sync/pull');
const skewMs = fc.noBias(fc.integer({ min: -YEAR_MS, max: YEAR_MS }));

function weighAction(weight: number, type: Action['type'], fields = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<Action>;
  return { weight, arbitrary };
}

const action = fc.oneof(
  weighAction(20, 'edit', { edit }),
  weighAction(3, 'editDuringSync', { edit, requestName }),
  weighAction(3, 'otherDeviceSyncsDuringSync', { edit, requestName }),
  weighAction(2, 'loseResponse', { requestName }),
  weighAction(3, 'crashAtWrite', { writeCount: fc.nat(6) }),
  weighAction(1, 'setClockSkew', { skewMs }),
  weighAction(8, 'sync'),
  weighAction(1, 'disconnect'),
  weighAction(4, 'reconnect'),
  weighAction(1, 'restart'),
  weighAction(1, 'revokeToken'),
);

export interface Scenario {
  /** How wrong each device's clock is at the start. */
  clockSkewsMs: number[];
  steps: Step[];
}

export const scenarios: fc.Arbitrary<Scenario> = fc.record({
  clockSkewsMs: fc.array(skewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action }), {
    maxLength: 200,
    size: 'max',
  }),
});

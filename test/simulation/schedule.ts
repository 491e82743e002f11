import fc from 'fast-check';

/** Which account each phone is signed in to. */
export const ACCOUNT_OF_PHONE = [0, 0, 1, 1, 2];

const LINK_FAULTS = [
  'lostRequest',
  'lostReply',
  'duplicate',
  'serverError',
  'expiredSession',
  'captivePortal',
] as const;
export type LinkFault = (typeof LINK_FAULTS)[number];

const WEIGHT_OF_ACTION = {
  addVehicle: 2,
  editVehicle: 6,
  deleteVehicle: 1,
  addDeadline: 3,
  editDeadline: 3,
  completeDeadline: 4,
  deleteDeadline: 1,
  read: 7,
  acknowledge: 2,
  sync: 9,
  syncUnderFault: 7,
  syncAllAtOnce: 1,
  editDuringSync: 2,
  killDuringSync: 5,
  killSoon: 2,
  relaunch: 1,
  correctClock: 1,
  fillOrFreeStorage: 2,
  openHistory: 2,
  dismissRefusals: 1,
  deliverOldRequest: 2,
  invite: 2,
  removeMember: 2,
};
export type SimAction = keyof typeof WEIGHT_OF_ACTION;

/** The numbers choose among whatever exists when the step runs, so any step can be shrunk away. */
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHT_OF_ACTION).flatMap(([action, weight]) =>
      Array<SimAction>(weight).fill(action as SimAction),
    ),
  ),
  phone: fc.nat(ACCOUNT_OF_PHONE.length - 1),
  vehicle: fc.nat(3),
  choice: fc.nat(7),
  fault: fc.constantFrom(...LINK_FAULTS),
});
export type SimStep = typeof stepArbitrary extends fc.Arbitrary<infer Step> ? Step : never;

export const scheduleArbitrary = fc.record({
  daysOff: fc.tuple(...ACCOUNT_OF_PHONE.map(() => fc.constantFrom(0, 1, -1))),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

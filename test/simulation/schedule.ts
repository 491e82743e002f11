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
  reopenDeadline: 1,
  writeSomethingElse: 6,
  lookSomethingUp: 4,
  pair: 2,
  unpair: 1,
  read: 7,
  acknowledge: 2,
  rename: 1,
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
  revokeInvite: 1,
  removeMember: 1,
  nameManager: 1,
  removeManager: 1,
  acceptFleet: 2,
  leaveFleet: 1,
  endSession: 1,
  signOutOthers: 1,
  signOutAndIn: 1,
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
  kind: fc.nat(999),
  fault: fc.constantFrom(...LINK_FAULTS),
});
export type SimStep = typeof stepArbitrary extends fc.Arbitrary<infer Step> ? Step : never;

export const scheduleArbitrary = fc.record({
  daysOff: fc.tuple(...ACCOUNT_OF_PHONE.map(() => fc.constantFrom(0, 1, -1))),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

const repeated = (action: SimAction, times: number): SimStep[] =>
  Array.from({ length: times }, (_, kind) => ({
    action,
    phone: 0,
    vehicle: 0,
    choice: 1,
    kind,
    fault: 'duplicate',
  }));

/** Goes through every kind of the actions that have many, so that covering them all takes no luck. */
export const GRAND_TOUR = {
  daysOff: ACCOUNT_OF_PHONE.map(() => 0 as const),
  steps: [
    ...repeated('read', 2),
    ...repeated('acknowledge', 2).reverse(),
    ...repeated('writeSomethingElse', 20),
    ...repeated('lookSomethingUp', 20),
  ],
};

/** Every size that the phone and the server agree on. */
export const LIMITS = {
  bodyBytes: 1024 * 1024,
  bodyDepth: 12,
  writesPerRequest: 500,
  readingsPerWrite: 500,
  historiesPerRequest: 200,
  vehiclesPerBulkChange: 1000,
  vehiclesPerOwner: 20_000,
  deadlinesPerVehicle: 500,
  /** Members and pending invites together. */
  peoplePerVehicle: 100,
  managersPerOwner: 20,
  /** How many vehicles a phone lists before their invites are accepted. */
  pendingListed: { perOwner: 500, inAll: 1000 },
  invitationsShown: 20,
  pushTokensPerProfile: 20,
} as const;

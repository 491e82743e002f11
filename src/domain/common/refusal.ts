import { z } from 'zod';

const STATUS_OF = {
  invalid: 400,
  wrongCode: 400,
  signedOut: 401,
  /** The vehicle is gone or not this account's to see; the two look alike on purpose. */
  noAccess: 403,
  ownerOnly: 403,
  notFound: 404,
  alreadyExists: 409,
  ownAddress: 409,
  sensorTaken: 409,
  sensorMoved: 409,
  sensorOnOwnVehicle: 409,
  tooLarge: 413,
  limitReached: 422,
  updateApp: 426,
  tooManyRequests: 429,
  serverError: 500,
  mailUnavailable: 503,
} as const;

export type RefusalReason = keyof typeof STATUS_OF;

export const refusalReasonSchema = z.enum(Object.keys(STATUS_OF) as RefusalReason[]);

/** What a refusal may add to its reason. An older app skips these, as it could not a new reason. */
const particularsSchema = z.object({
  /** With `tooManyRequests`: the seconds until the limit lifts. */
  retryAfterS: z.number().optional(),
  /** With `wrongCode`: wrong tries have spent the code, so even the right one is refused. */
  codeUsedUp: z.boolean().optional(),
  /** With `signedOut`: there is no account left to sign in to. */
  accountDeleted: z.boolean().optional(),
});
type Particulars = z.infer<typeof particularsSchema>;

/** The body of every reply that is not a success. The app words `reason`; people read `message`. */
export const errorReplySchema = z.object({
  reason: refusalReasonSchema,
  message: z.string(),
  ...particularsSchema.shape,
});

export function statusOfRefusal(reason: RefusalReason): number {
  return STATUS_OF[reason];
}

/** A rule said no. Rules throw it; the server answers with it, and the app words it. */
export class Refusal extends Error {
  readonly particulars: Particulars;

  constructor(
    readonly reason: RefusalReason,
    message: string,
    { cause, ...particulars }: ErrorOptions & Particulars = {},
  ) {
    super(message, { cause });
    this.particulars = particulars;
  }
}

export const signedOut = (): Refusal => new Refusal('signedOut', 'Sign in first');

/** The value as the schema cleans it, or a refusal that names the first wrong field. */
export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new Refusal('invalid', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

/** The result, or undefined where a rule says no. */
export function unlessRefused<Result>(attempt: () => Result): Result | undefined {
  try {
    return attempt();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

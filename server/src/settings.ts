import { z } from 'zod';

const list = z
  .string()
  .default('')
  .transform((text) => text.split(',').flatMap((item) => item.trim() || []));

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: "PostgreSQL's address, such as postgres://user:password@host/cranklight",
    }),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "the mail server's address, such as smtps://user:password@host",
    }),
    MAIL_FROM: z.string('the address that mail is sent from').includes('@'),
    AUTH_SECRET: z.string('a random secret of 32 or more characters').min(32),
    PORT: z.coerce.number('a port from 0 to 65535').int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    // Behind an untrusted proxy all callers would share one IP, and so one allowance of codes.
    TRUSTED_PROXIES: z.string().default('loopback'),
    ALLOWED_ORIGINS: list,
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: "the server's own address, such as https://api.example.com",
      })
      .optional(),
    MIN_APP_VERSION: z
      .string()
      .regex(/^\d+\.\d+\.\d+$/, 'a version such as 1.1.0')
      .optional(),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'silent, error, warn or info')
      .default('info'),
  })
  .refine((settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE and TLS_KEY_FILE'],
    error: 'a certificate and its key, or set neither',
  });

export type ServerSettings = z.infer<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

function read<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `Set ${path.join()} to ${message}.`).join(' '),
  );
}

export function readServerSettings(environment: Environment): ServerSettings {
  return read(environmentSchema, environment);
}

/** For commands, which need less than the server does. */
export function readSetting(
  name: 'DATABASE_URL' | 'AUTH_SECRET',
  environment: Environment,
): string {
  return read(z.object({ [name]: environmentSchema.shape[name] }), environment)[name]!;
}

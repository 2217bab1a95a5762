import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const rateLimitSchema = z.coerce.number().int().positive();

const mailboxSchema = z
  .string('Expected name@example.com or Name <name@example.com>')
  .regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected postgres://user:password@host:port/database' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.coerce.number('Expected the number of reverse proxies').int().min(0).default(0),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected smtps://user:password@host:port, or the same with smtp://',
  }),
  FEEDBACK_FROM: mailboxSchema,
  FEEDBACK_TO: mailboxSchema,
  RAIL_API_URL: httpUrlSchema.default('https://api.railradar.in/v1'),
  RAIL_API_KEY: z.string().optional(),
  CRICKET_API_URL: httpUrlSchema.default('https://api.cricapi.com/v1'),
  CRICKET_API_KEY: z.string().optional(),
  FEEDBACK_RATE_LIMIT: rateLimitSchema.default(30),
  API_RATE_LIMIT: rateLimitSchema.default(300),
});

export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates the settings that .env.example describes. An empty value in `environment` counts as unset. */
export function parseConfig(environment: Environment): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = configSchema.safeParse(settings);
  if (!result.success) {
    throw new Error(`Invalid configuration; see .env.example\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

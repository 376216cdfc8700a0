import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

const MIN_TOKEN_SECRET_LENGTH = 32;
const MIN_TOKEN_SECRET_DISTINCT_CHARACTERS = 10;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_TOKEN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_TOKEN_SECRET_DISTINCT_CHARACTERS &&
    !/change.?me|example|password|secret|(.{8,})\1/i.test(secret)
  );
}

function isOrigin(value: string): boolean {
  return URL.canParse(value) && new URL(value).origin === value;
}

const listSchema = z
  .string()
  .default('')
  .transform((value) => value.split(/[\s,]+/).filter(Boolean));

const proxySchema = z
  .union(
    [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'must list IP addresses, CIDR ranges or "loopback"',
  )
  .refine((proxy) => !proxy.endsWith('/0'), 'must not list a /0 range, which would trust every client');

/** All that the operator's commands need. */
const commandEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host:5432/database'),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of at least 2').int().min(2).default(10),
  HUB_TIME_ZONE: z.string().refine(isTimeZone, 'must be an IANA time zone').default('Europe/Berlin'),
});

const hubEnvironmentSchema = commandEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(4000),
  TOKEN_SECRET: z
    .string()
    .refine(
      isStrongSecret,
      `must be at least ${MIN_TOKEN_SECRET_LENGTH} random characters (openssl rand -base64 32)`,
    ),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host:465' }),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, 'must be an address or "Name <address>"'),
  ALLOWED_ORIGINS: listSchema.pipe(
    z.array(z.string().refine(isOrigin, 'must list origins such as https://app.example.org')),
  ),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).prefault('loopback'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export type Environment = Record<string, string | undefined>;

export interface CommandSettings {
  databaseUrl: string;
  databasePoolSize: number;
  timeZone: string;
}

export interface HubSettings extends CommandSettings {
  host: string;
  port: number;
  tokenSecret: string;
  mediaDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  allowedOrigins: string[];
  trustedProxies: string[];
  logLevel: string;
}

/** Error messages name the variable but never its value, which may be a secret. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const assigned = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(assigned);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${name in assigned ? issue.message : 'is not set'}.`;
  });
  throw new OperatorError([...new Set(problems)].join('\n'));
}

export function readCommandSettings(environment: Environment): CommandSettings {
  const values = parseEnvironment(commandEnvironmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    timeZone: values.HUB_TIME_ZONE,
  };
}

export function readHubSettings(environment: Environment): HubSettings {
  const values = parseEnvironment(hubEnvironmentSchema, environment);
  return {
    ...readCommandSettings(environment),
    host: values.HOST,
    port: values.PORT,
    tokenSecret: values.TOKEN_SECRET,
    mediaDirectory: path.resolve(values.MEDIA_DIRECTORY),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    allowedOrigins: values.ALLOWED_ORIGINS,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}

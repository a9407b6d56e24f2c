import path from 'node:path';
import { z } from 'zod';
import { email, newPassword } from '../domain/user';
import { withVerifiedTls } from './database/url';
import { readEnvFile } from './envFile';
import { StartupError } from './startupError';

export type Environment = Readonly<Record<string, string | undefined>>;

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const range = `Use a number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, range)
    .transform(Number)
    .pipe(z.number().min(min, range).max(max, range));
}

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(8443),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'Use a postgres:// URL, or leave it unset for SQLite',
    )
    .transform((url, context) => {
      try {
        return withVerifiedTls(url);
      } catch {
        context.addIssue('Use a valid URL, with the password percent-encoded');
        return z.NEVER;
      }
    })
    .optional(),
  SECRET_KEY: z
    .string()
    .min(16, 'Use at least 16 random characters')
    .optional(),
  ADMIN_EMAIL: email.optional(),
  ADMIN_PASSWORD: newPassword.optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https$/,
      error: 'Use a URL like https://gates.example.org:8443',
    })
    .optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'Use a URL like smtps://user:password@mail.example.org',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Enter an email address').optional(),
  SMS_URL: z
    .string()
    .refine(
      url =>
        /^https?:\/\//.test(url) &&
        URL.canParse(url) &&
        url.includes('{to}') &&
        url.includes('{text}'),
      'Use an http or https URL that contains {to} and {text}',
    )
    .optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  PICTURES_FOR: z
    .enum(['exceptions', 'all'], 'Use exceptions or all')
    .default('exceptions'),
  PICTURE_HOURS: wholeNumber(0, 8760).default(72),
  PICTURE_MEGABYTES: wholeNumber(1, 100_000).default(500),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "Use the proxies' IP addresses or ranges, separated by commas",
        ),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'Use debug, info, warn, error or silent',
    )
    .default('info'),
});

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  /** Where the private CA and its certificate are kept. */
  tlsDir: string;
  databaseUrl?: string;
  secretKey?: string;
  adminEmail?: string;
  adminPassword?: string;
  publicUrl?: string;
  tlsCertFile?: string;
  tlsKeyFile?: string;
  smtpUrl?: string;
  mailFrom?: string;
  smsUrl?: string;
  mapsKey?: string;
  /** The exceptions are denials, openings by an operator and forced openings. */
  pictures: { keptFor: 'exceptions' | 'all'; hours: number; megabytes: number };
  trustProxy?: string[];
  logLevel: string;
}

export function parseConfig(environment: Environment): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    // Values stay out of the message, since several hold passwords.
    const problems = error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new StartupError(problems.join('; '));
  }
  if (!data.TLS_CERT_FILE !== !data.TLS_KEY_FILE) {
    throw new StartupError('TLS_CERT_FILE, TLS_KEY_FILE: Set both or neither');
  }
  const dataDir = path.resolve(data.DATA_DIR);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir,
    tlsDir: path.join(dataDir, 'tls'),
    databaseUrl: data.DATABASE_URL,
    secretKey: data.SECRET_KEY,
    adminEmail: data.ADMIN_EMAIL,
    adminPassword: data.ADMIN_PASSWORD,
    publicUrl: data.PUBLIC_URL,
    tlsCertFile: data.TLS_CERT_FILE,
    tlsKeyFile: data.TLS_KEY_FILE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsUrl: data.SMS_URL,
    mapsKey: data.GOOGLE_MAPS_API_KEY,
    pictures: {
      keptFor: data.PICTURES_FOR,
      hours: data.PICTURE_HOURS,
      megabytes: data.PICTURE_MEGABYTES,
    },
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}

/** The process's environment, over the settings in `.env`. */
export function readEnvironment(): Environment {
  return { ...readEnvFile('.env'), ...process.env };
}

export function loadConfig(): Config {
  return parseConfig(readEnvironment());
}

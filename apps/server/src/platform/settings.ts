import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const SECRET_HINT = `must be at least ${MIN_SECRET_LENGTH} random characters; create one with: openssl rand -base64 32`;

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, such as postgres://atrium:PASSWORD@localhost/atrium')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SECRET_KEY: z.string(SECRET_HINT).min(MIN_SECRET_LENGTH, SECRET_HINT),
  PORT: portSchema.default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  PUBLIC_URL: httpUrlSchema.optional(),
  DATA_DIR: z.string().min(1).default('data'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  FCM_KEY_FILE: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team ID, a dot and the bundle identifier')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const apnsFieldSchema = z.string('is required with APNS_KEY_FILE');

const apnsSchema = z
  .object({
    APNS_KEY_FILE: z.string(),
    APNS_KEY_ID: apnsFieldSchema,
    APNS_TEAM_ID: apnsFieldSchema,
    APNS_BUNDLE_ID: apnsFieldSchema,
    APNS_SANDBOX: z.stringbool().default(false),
  })
  .transform((values) => ({
    keyFile: values.APNS_KEY_FILE,
    keyId: values.APNS_KEY_ID,
    teamId: values.APNS_TEAM_ID,
    bundleId: values.APNS_BUNDLE_ID,
    isSandbox: values.APNS_SANDBOX,
  }));

const androidAppSchema = z
  .object({
    ANDROID_PACKAGE: z.string('is required with ANDROID_CERT_SHA256'),
    ANDROID_CERT_SHA256: z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 hexadecimal bytes with colons between them'),
  })
  .transform((values) => ({ packageName: values.ANDROID_PACKAGE, fingerprint: values.ANDROID_CERT_SHA256 }));

const s3KeySchema = z.string('is required with S3_BUCKET').min(1);

const s3Schema = z
  .object({
    S3_BUCKET: z.string('is required with the other S3 settings').min(1),
    S3_REGION: z.string().min(1).default('us-east-1'),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_ACCESS_KEY_ID: s3KeySchema,
    S3_SECRET_ACCESS_KEY: s3KeySchema,
  })
  .transform((values) => ({
    bucket: values.S3_BUCKET,
    region: values.S3_REGION,
    endpoint: values.S3_ENDPOINT,
    credentials: { accessKeyId: values.S3_ACCESS_KEY_ID, secretAccessKey: values.S3_SECRET_ACCESS_KEY },
  }));

export type S3Settings = z.output<typeof s3Schema>;

export interface Settings {
  readonly databaseUrl: string;
  readonly secretKey: string;
  readonly port: number;
  readonly host: string;
  /** Without it, metrics are not served. */
  readonly metricsPort: number | undefined;
  readonly metricsHost: string;
  /** An origin, without a trailing slash. */
  readonly publicUrl: string;
  readonly dataDirectory: string;
  /** With it, files are stored in a bucket and not in `dataDirectory`. */
  readonly s3: S3Settings | undefined;
  /** Addresses and ranges whose `X-Forwarded-For` header is believed. */
  readonly trustedProxies: string[];
  /** Needed only if the app's Expo project has enhanced push security switched on. */
  readonly expoAccessToken: string | undefined;
  /** For waking iPhones on an incoming call. */
  readonly apns: z.output<typeof apnsSchema> | undefined;
  /** A Firebase service account's key, for waking Android phones on an incoming call. */
  readonly fcmKeyFile: string | undefined;
  /** The phone apps that may open this server's links. */
  readonly iosAppId: string | undefined;
  readonly androidApp: z.output<typeof androidAppSchema> | undefined;
  readonly logLevel: string;
}

/** A fault in the operator's configuration. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

function parseEnvironment<TValues>(schema: z.ZodType<TValues>, environment: unknown): TValues {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigurationError(['Invalid settings:', ...lines].join('\n'));
  }

  return result.data;
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    secretKey: values.SECRET_KEY,
    port: values.PORT,
    host: values.HOST,
    metricsPort: values.METRICS_PORT,
    metricsHost: values.METRICS_HOST,
    publicUrl: new URL(values.PUBLIC_URL ?? `http://localhost:${values.PORT}`).origin,
    dataDirectory: values.DATA_DIR,
    s3:
      environment.S3_BUCKET || environment.S3_ACCESS_KEY_ID
        ? parseEnvironment(s3Schema, environment)
        : undefined,
    trustedProxies: values.TRUSTED_PROXIES.split(',').map((address) => address.trim()),
    expoAccessToken: values.EXPO_ACCESS_TOKEN,
    apns: environment.APNS_KEY_FILE ? parseEnvironment(apnsSchema, environment) : undefined,
    fcmKeyFile: values.FCM_KEY_FILE,
    iosAppId: values.IOS_APP_ID,
    androidApp: environment.ANDROID_CERT_SHA256 ? parseEnvironment(androidAppSchema, environment) : undefined,
    logLevel: values.LOG_LEVEL,
  };
}

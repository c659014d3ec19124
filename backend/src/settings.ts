import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { z } from 'zod';

const DATABASE_URL_HINT = 'Expected postgres://user:password@host:port/database (see .env.example)';

const integer = z.string().regex(/^\d+$/, 'Expected a non-negative integer').transform(Number);
const proxyAddresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or CIDR ranges')));

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_HINT }),
    HOST: z.string().default('0.0.0.0'),
    PORT: integer.pipe(z.int().max(65_535)).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TRUSTED_PROXIES: proxyAddresses.default([]),
    MANIFEST_CACHE_MS: integer.default(1000),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    /** Proxies whose X-Forwarded-For header sets `request.ip`. */
    trustedProxies: variables.TRUSTED_PROXIES,
    /** How long an instance repeats a /manifest or /delta response without asking the database. */
    manifestCacheMs: variables.MANIFEST_CACHE_MS,
  }));

export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. Errors omit the values, which can hold a password. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  throw new InvalidDataError(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`));
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

import { z } from 'zod';

const origin = (fallback: string) =>
  z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .default(fallback)
    .transform((url) => url.replace(/\/+$/, ''));

const portMessage = 'must be a port number, 0 to 65535';

const proxyMessage = 'must be "none", or a list of "loopback", addresses and ranges such as 10.0.0.0/8';

/** A range of every address would let any client name itself. */
const isProxy = (text: string): boolean =>
  z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success &&
  !text.endsWith('/0');

const configSchema = z.object({
  PORT: z.coerce.number(portMessage).int(portMessage).min(0, portMessage).max(65_535, portMessage).default(8080),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((text) => text.trim().toLowerCase())
    .transform((text) => (text === 'none' ? [] : text.split(/[\s,]+/)))
    .refine((proxies) => proxies.every(isProxy), proxyMessage),
  DATA_DIR: z.string().default('data'),
  CONTACT: z
    .string()
    .regex(/^[ -~]{1,200}$/, 'must be an email or web address, in plain ASCII')
    .optional(),
  FIRMS_KEY: z
    .string()
    .regex(/^[\w-]+$/, 'must hold only letters and digits')
    .optional(),
  BASEMAP_FILE: z.string().optional(),
  IMAGERY_FILE: z.string().optional(),
  DANGER_WIDTH: z
    .enum(['256', '512', '1024', '2048', '4096'], 'must be 256, 512, 1024, 2048 or 4096')
    .default('4096')
    .transform(Number),
  FIRMS_URL: origin('https://firms.modaps.eosdis.nasa.gov'),
  EFFIS_URL: origin('https://maps.effis.emergency.copernicus.eu'),
  EFFIS_API_URL: origin('https://api.effis.emergency.copernicus.eu'),
  WEATHER_URL: origin('https://api.met.no'),
});

export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new ConfigError(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}

import { z } from 'zod';

const DEFAULT_RATE_LIMIT = 600;
const SHORTEST_OPERATOR_TOKEN = 16;

const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const isOrigin = (text: string): boolean => URL.canParse(text) && new URL(text).origin === text;
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
});

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  JUNKYARD_OPERATOR_TOKEN: z
    .string()
    .min(SHORTEST_OPERATOR_TOKEN, `must have at least ${SHORTEST_OPERATOR_TOKEN} characters`)
    .regex(/^[ -~]*$/, 'must be plain ASCII, since it travels in a header')
    .optional(),
  JUNKYARD_RATE_LIMIT: z
    .string()
    .regex(/^\d{1,9}$/, 'must be a whole number of requests a minute, or 0 for no limit')
    .transform(Number)
    .default(DEFAULT_RATE_LIMIT),
  JUNKYARD_TRUSTED_PROXIES: commaList.pipe(z.array(addressOrRange)).default([]),
  JUNKYARD_ALLOWED_ORIGINS: commaList
    .pipe(z.array(z.string().refine(isOrigin, 'must list origins such as http://localhost:8081')))
    .default([]),
});

export interface ServerSettings {
  databaseUrl?: string;
  /** Requests a minute for each token; 0 is no limit. */
  rateLimit: number;
  trustedProxies: string[];
  allowedOrigins: string[];
}

/** A blank setting counts as unset. An error names the setting, and never repeats its value. */
export function readServerSettings(environment: NodeJS.ProcessEnv): ServerSettings {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    rateLimit: data.JUNKYARD_RATE_LIMIT,
    trustedProxies: data.JUNKYARD_TRUSTED_PROXIES,
    allowedOrigins: data.JUNKYARD_ALLOWED_ORIGINS,
  };
}

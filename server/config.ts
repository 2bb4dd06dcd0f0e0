import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z
    .string({
      error: 'Set it to the address of PostgreSQL: postgres://USER:PASSWORD@HOST/DATABASE',
    })
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  PROVIDERS_MODULE: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join('.')} is missing or invalid. ${message}`,
  );
  throw new Error(problems.join('\n'));
}

import {z} from 'zod';
import {DEFAULT_REQUESTS_PER_MINUTE} from './auth/requestLimit';
import {DEFAULT_POOL_SIZE, connect} from './db/connect';
import type {Deps} from './deps';
import {createLogger} from './logger';
import {createSmtpMailer} from './mail/smtp';
import {PORTAL_DIR} from './paths';

const whole = (max: number) => z.coerce.number().int().min(1).max(max);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const isValidTrustProxy = (value: number | string): boolean =>
  typeof value === 'number' ||
  value
    .split(',')
    .every(address => proxyAddressSchema.safeParse(address.trim()).success);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('Set it to postgres://user:password@host:5432/database')
      .regex(/^postgres(ql)?:\/\//),
    HOST: z.string().optional(),
    PORT: whole(65_535).default(3000),
    PUBLIC_URL: z
      .url({protocol: /^https?$/, error: 'Set it to https://host'})
      .optional(),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'Set it to smtp://user:password@host:587',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@').optional(),
    TRUST_PROXY: z
      .union([z.string().regex(/^\d+$/).transform(Number), z.string()])
      .refine(
        isValidTrustProxy,
        'Set it to a number of hops, or to comma-separated addresses and subnets',
      )
      .default('loopback'),
    WORKERS: whole(64).default(1),
    POOL_SIZE: whole(200).default(DEFAULT_POOL_SIZE),
    REQUESTS_PER_MINUTE: whole(1_000_000).default(DEFAULT_REQUESTS_PER_MINUTE),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(env => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'Mailed links need it. Set it to https://host',
  });

export type Environment = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. */
export const readEnvironment = (variables: NodeJS.ProcessEnv): Environment =>
  environmentSchema.parse(
    Object.fromEntries(
      Object.entries(variables).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );

export const depsFrom = (env: Environment): Deps => {
  const logger = createLogger(env.LOG_LEVEL);
  const {origin, hostname} = new URL(
    env.PUBLIC_URL ?? `http://localhost:${env.PORT}`,
  );
  const from = env.MAIL_FROM ?? `Farestub <no-reply@${hostname}>`;
  return {
    db: connect(env.DATABASE_URL, logger, env.POOL_SIZE),
    logger,
    mailer: env.SMTP_URL ? createSmtpMailer(env.SMTP_URL, from) : null,
    clock: {now: Date.now},
    settings: {
      publicUrl: origin,
      trustProxy: env.TRUST_PROXY,
      requestsPerMinute: env.REQUESTS_PER_MINUTE,
      portalDir: PORTAL_DIR,
    },
  };
};

import {z} from 'zod';
import {getConfig} from '@farestub/core/api/phone';
import {
  LIMITS,
  configChangesSchema,
  packedRouteSchema,
  passSchema,
} from '@farestub/core/model';
import type {ConfigChanges} from '@farestub/core/model';
import {badAnswer} from '../api/client';
import type {ApiClient} from '../api/client';
import type {ClockPort} from '../ports';

const DOWNLOAD_TIMEOUT_MS = 180_000;

/** How long validation may hold the JavaScript thread before it yields to taps and printing. */
export const TIME_SLICE_MS = 30;

const getConfigWithUnparsedLists = {
  ...getConfig,
  response: configChangesSchema.extend({
    routes: z.array(z.unknown()).max(LIMITS.routes),
    passes: z.array(z.unknown()).max(LIMITS.passes),
  }),
};

const parseInTimeSlices = async <Item>(
  clock: ClockPort,
  schema: z.ZodType<Item>,
  values: unknown[],
): Promise<Item[]> => {
  const items: Item[] = [];
  let sliceStartMs = clock.monotonicMs();
  for (const value of values) {
    if (clock.monotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => clock.after(0, resolve));
      sliceStartMs = clock.monotonicMs();
    }
    const result = schema.safeParse(value);
    if (!result.success) {
      throw badAnswer();
    }
    items.push(result.data);
  }
  return items;
};

/**
 * Fetches and validates the changes after version `since`. Thousands of routes or
 * passes take seconds to validate, and can arrive while the conductor is selling.
 */
export const downloadConfigChanges = async (
  api: ApiClient,
  clock: ClockPort,
  since: number,
): Promise<ConfigChanges> => {
  const changes = await api.call(
    getConfigWithUnparsedLists,
    {query: {since}},
    {timeoutMs: DOWNLOAD_TIMEOUT_MS},
  );
  return {
    ...changes,
    routes: await parseInTimeSlices(clock, packedRouteSchema, changes.routes),
    passes: await parseInTimeSlices(clock, passSchema, changes.passes),
  };
};

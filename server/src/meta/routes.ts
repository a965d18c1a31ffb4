import {doneSchema, endpoint} from '@farestub/core/api/endpoint';
import type {Endpoint} from '@farestub/core/api/endpoint';
import {sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Deps} from '../deps';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {describeApi} from './openapi';

export const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server can reach its database',
  access: 'public',
  response: doneSchema,
});

export const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description of the API',
  access: 'public',
  response: z.looseObject({}),
});

export const metaRoutes = (
  {db, settings}: Deps,
  others: readonly Endpoint[],
): Handler[] => {
  let description: object | undefined;
  return [
    handle(health, async () => {
      await db.execute(sql`select 1`);
      return DONE;
    }),
    handle(openApi, () => {
      description ??= describeApi(
        [...others, health, openApi],
        settings.publicUrl,
      );
      return {...description};
    }),
  ];
};

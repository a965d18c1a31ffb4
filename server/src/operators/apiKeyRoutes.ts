import * as api from '@farestub/core/api/account';
import {Refusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {eq} from 'drizzle-orm';
import {newSecret} from '../auth/secrets';
import {issueToken} from '../auth/tokens';
import {ownRow} from '../db/ownRow';
import type {Deps} from '../deps';
import {found} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {apiKeys} from './schema';

const MAX_API_KEYS = 50;

const keyColumns = {
  id: apiKeys.id,
  name: apiKeys.name,
  hint: apiKeys.hint,
  createdAt: apiKeys.createdAt,
};

export const apiKeyRoutes = ({db, clock}: Deps): Handler[] => [
  handle(api.listApiKeys, async ({caller}) => ({
    items: await db
      .select(keyColumns)
      .from(apiKeys)
      .where(eq(apiKeys.operatorId, caller.operatorId))
      .orderBy(apiKeys.createdAt),
  })),

  handle(api.createApiKey, ({caller: {operatorId}, body: {name}}) =>
    db.transaction(async tx => {
      const held = await tx.$count(apiKeys, eq(apiKeys.operatorId, operatorId));
      if (held >= MAX_API_KEYS) {
        throw new Refusal('tooMany', `At most ${MAX_API_KEYS} API keys`);
      }
      const now = clock.now();
      const secret = `fsk_${newSecret()}`;
      const key = found(
        await tx
          .insert(apiKeys)
          .values({
            operatorId,
            name,
            hint: secret.slice(-4),
            createdAt: toInstant(now),
          })
          .returning(keyColumns),
        'API key',
      );
      await issueToken(
        tx,
        {kind: 'apiKey', operatorId, apiKeyId: key.id},
        now,
        secret,
      );
      return {...key, secret};
    }),
  ),

  handle(api.revokeApiKey, async ({caller, params}) => {
    found(
      await db
        .delete(apiKeys)
        .where(ownRow(apiKeys, caller.operatorId, params.id))
        .returning(),
      'API key',
    );
    return DONE;
  }),
];

import {apiErrorSchema} from '@farestub/core/api/endpoint';
import type {Caller, Endpoint} from '@farestub/core/api/endpoint';
import {sync, syncRequestSchema} from '@farestub/core/api/sync';
import {
  RECORD_KINDS,
  configChangesSchema,
  packedRouteSchema,
  passSchema,
  recordSchemas,
  settingsSchema,
} from '@farestub/core/model';
import {z} from 'zod';
import {createDocument} from 'zod-openapi';
import type {
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
} from 'zod-openapi';
import {DEFAULT_MAX_BODY_BYTES} from '../http/body';

const API_VERSION = '1.0.0';
const JSON_TYPE = 'application/json';

const TOKENS: Record<Caller, string> = {
  staff: '`token` from POST /auth/login',
  device: '`deviceToken` from POST /auth/login',
  admin: '`token` from POST /auth/admin/login',
  apiKey: '`secret` from POST /operator/api-keys',
};

/** A batch's records are checked one by one, so its own schema leaves them open. */
const syncBatch = z.object({
  ...syncRequestSchema.shape,
  ...Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, z.array(recordSchemas[kind]).optional()]),
  ),
});

const operationOf = (endpoint: Endpoint): ZodOpenApiOperationObject => {
  const {access, maxBodyBytes = DEFAULT_MAX_BODY_BYTES} = endpoint;
  const body = endpoint === sync ? syncBatch : endpoint.body;
  return {
    summary: endpoint.summary,
    security: access === 'public' ? [] : access.map(kind => ({[kind]: []})),
    requestParams: {
      ...(endpoint.params && {path: endpoint.params}),
      ...(endpoint.query && {query: endpoint.query}),
    },
    requestBody: body && {
      required: true,
      description: `At most ${maxBodyBytes / 1024} KiB`,
      content: {[JSON_TYPE]: {schema: body}},
    },
    responses: {
      200: {
        description: 'Done',
        content: {
          [endpoint.produces ?? JSON_TYPE]: {schema: endpoint.response},
        },
      },
      default: {
        description: 'Refused or failed',
        content: {[JSON_TYPE]: {schema: apiErrorSchema}},
      },
    },
  };
};

export const describeApi = (
  endpoints: readonly Endpoint[],
  publicUrl: string,
): object => {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: operationOf(endpoint),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Farestub API', version: API_VERSION},
    servers: [{url: publicUrl}],
    paths,
    components: {
      schemas: {
        ...recordSchemas,
        route: packedRouteSchema,
        pass: passSchema,
        settings: settingsSchema,
        configChanges: configChangesSchema,
        error: apiErrorSchema,
      },
      securitySchemes: Object.fromEntries(
        Object.entries(TOKENS).map(([kind, description]) => [
          kind,
          {type: 'http', scheme: 'bearer', description},
        ]),
      ),
    },
  });
};

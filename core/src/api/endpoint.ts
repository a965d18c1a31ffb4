import {z} from 'zod';

/**
 * Who may call, by bearer token: a signed-in conductor or driver, a linked
 * phone, a portal administrator, or an operator's API key.
 */
export type Caller = 'staff' | 'device' | 'admin' | 'apiKey';

/** One route of the API. Server, clients and `/openapi.json` all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With Express's `:name` parameters. */
  path: string;
  summary: string;
  /** `public` takes no token. */
  access: 'public' | readonly Caller[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The largest body taken, where the default of 64 KiB does not suit. */
  maxBodyBytes?: number;
  response: z.ZodType;
  /** The response's media type, when it is not JSON. */
  produces?: string;
}

export const endpoint = <const Definition extends Endpoint>(
  definition: Definition,
): Definition => definition;

type Part = 'params' | 'query' | 'body';

/** The parts of a call, as the client gives them and the handler gets them. */
export type RequestOf<Definition extends Endpoint> = {
  [Name in Part & keyof Definition]: z.output<Definition[Name]>;
};

export type ResponseOf<Definition extends Endpoint> = z.output<
  Definition['response']
>;

export interface HttpCall {
  url: string;
  method: Endpoint['method'];
  params?: Record<string, unknown>;
  body?: unknown;
}

/** A call in the shape that RTK Query's `fetchBaseQuery` takes. */
export const callOf = <Definition extends Endpoint>(
  definition: Definition,
  request: RequestOf<Definition>,
): HttpCall => {
  const {params, query, body} = request as {
    params?: Record<string, string | number>;
    query?: Record<string, unknown>;
    body?: unknown;
  };
  return {
    url: definition.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    ),
    method: definition.method,
    params: query,
    body,
  };
};

/** The body of every answer that is not a 2xx. Clients branch on `code`. */
export const apiErrorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z
      .array(z.object({path: z.string(), message: z.string()}))
      .optional(),
  }),
});
export type ApiError = z.infer<typeof apiErrorSchema>;

export const doneSchema = z.object({ok: z.literal(true)});

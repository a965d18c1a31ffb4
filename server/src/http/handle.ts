import type {
  Endpoint,
  RequestOf,
  ResponseOf,
} from '@farestub/core/api/endpoint';
import type {Request, Response} from 'express';
import type {AnyCaller, CallerOf} from '../auth/caller';
import {DEFAULT_MAX_BODY_BYTES, createBodyReader, parseJson} from './body';
import {Streamed} from './streamed';
import {validate, validateLarge} from './validate';

const NO_BODY: Promise<Buffer> = Promise.resolve(Buffer.alloc(0));

export type Call<Definition extends Endpoint> = RequestOf<Definition> & {
  caller: CallerOf<Definition>;
  /** The body's bytes, for checking a signature. */
  rawBody: Buffer;
  /** For headers and the client's address. */
  request: Request;
};

type Answer<Definition extends Endpoint> = ResponseOf<Definition> | Streamed;

export interface Handler {
  endpoint: Endpoint;
  /** Runs once the caller is known to have access. */
  serve(
    request: Request,
    response: Response,
    caller: AnyCaller | null,
  ): Promise<void>;
}

/** Joins an endpoint's definition to the function that answers it. */
export const handle = <Definition extends Endpoint>(
  endpoint: Definition,
  answer: (
    call: Call<Definition>,
  ) => Answer<NoInfer<Definition>> | Promise<Answer<NoInfer<Definition>>>,
): Handler => {
  const {params, query, body} = endpoint;
  const readBody = createBodyReader(endpoint.maxBodyBytes);
  return {
    endpoint,
    async serve(request, response, caller) {
      const rawBodyPromise = body ? readBody(request, response) : NO_BODY;
      // A callback, so that `rawBody` can be collected while `answer` is pending.
      const result = await rawBodyPromise.then(rawBody => {
        const validateBody =
          rawBody.length > DEFAULT_MAX_BODY_BYTES ? validateLarge : validate;
        return answer({
          params: params && validate(params, request.params),
          query: query && validate(query, request.query),
          body: body && validateBody(body, parseJson(rawBody)),
          caller,
          rawBody,
          request,
        } as unknown as Call<Definition>);
      });
      if (result instanceof Streamed) {
        await result.send(response, endpoint.produces);
      } else {
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
        response.end(JSON.stringify(result));
      }
    },
  };
};

export const DONE = {ok: true} as const;

import {callOf} from '@farestub/core/api/endpoint';
import type {
  ApiError,
  Endpoint,
  RequestOf,
  ResponseOf,
} from '@farestub/core/api/endpoint';

type Parts<Definition extends Endpoint> = Omit<
  RequestOf<Definition>,
  'query'
> & {query?: Record<string, unknown>};

export interface ApiClient {
  /** The answer as it came. */
  send<Definition extends Endpoint>(
    endpoint: Definition,
    request: Parts<Definition>,
    token?: string,
  ): Promise<Response>;
  /**
   * The JSON answer, checked against the definition. Anything but a 2xx throws
   * an error with `status`, `code` and `fields`.
   */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    request: Parts<Definition>,
    token?: string,
  ): Promise<ResponseOf<Definition>>;
}

export const createApiClient = (apiUrl: string): ApiClient => {
  const send: ApiClient['send'] = (endpoint, request, token) => {
    const {
      url,
      method,
      params = {},
      body,
    } = callOf(endpoint, request as RequestOf<typeof endpoint>);
    const target = new URL(apiUrl + url);
    for (const [name, value] of Object.entries(params)) {
      if (value !== undefined) {
        target.searchParams.set(name, String(value));
      }
    }
    return fetch(target, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
  };
  return {
    send,
    async call(endpoint, request, token) {
      const response = await send(endpoint, request, token);
      const answer: unknown = JSON.parse(await response.text());
      if (!response.ok) {
        const {error} = answer as ApiError;
        throw Object.assign(new Error(error.message), error, {
          status: response.status,
        });
      }
      endpoint.response.parse(answer);
      return answer as ResponseOf<typeof endpoint>;
    },
  };
};

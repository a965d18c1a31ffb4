import type {SerializedError} from '@reduxjs/toolkit';
import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';
import {apiErrorSchema, callOf} from '@farestub/core/api/endpoint';
import type {
  Endpoint,
  RequestOf,
  ResponseOf,
} from '@farestub/core/api/endpoint';
import {Refusal} from '@farestub/core/refusal';
import type {ServiceBase} from '../base';
import {refuseKeychain} from '../storage/keychain';
import {farestubApi} from './farestubApi';

const TIMEOUT_MS = 10_000;

export interface CallOptions {
  timeoutMs?: number;
  /** For a server that the phone is not linked to yet. */
  apiUrl?: string;
  /** In place of the device token. */
  token?: string;
}

export interface ApiClient {
  /**
   * Rejects with a `Refusal`: the server's own code, with `details.status`, or
   * `apiTimeout`, `apiUnreachable`, `apiBadAnswer` or `notLinked`.
   */
  call<Definition extends Endpoint>(
    definition: Definition,
    request: RequestOf<Definition>,
    options?: CallOptions,
  ): Promise<ResponseOf<Definition>>;
}

/** The keychain item that holds a token. */
export const tokenItem = (
  kind: 'staff' | 'device',
  operatorId: string,
): string => `token.${kind}.${operatorId}`;

export const badAnswer = (): Refusal =>
  new Refusal('apiBadAnswer', 'The answer did not come from a Farestub server');

const GATEWAY_FAILURES = [502, 503, 504];

const unreachable = (): Refusal =>
  new Refusal('apiUnreachable', 'The server cannot be reached');

const refusalOf = (error: FetchBaseQueryError | SerializedError): Refusal => {
  if (!('status' in error) || error.status === 'FETCH_ERROR') {
    return unreachable();
  }
  const status = Number(
    error.status === 'PARSING_ERROR' ? error.originalStatus : error.status,
  );
  const body = apiErrorSchema.safeParse(error.data);
  if (body.success) {
    return new Refusal(body.data.error.code, body.data.error.message, {status});
  }
  // A proxy in front of the server answers with pages of its own.
  if (status === 413) {
    return new Refusal('tooLarge', 'The request is too large');
  }
  return GATEWAY_FAILURES.includes(status) ? unreachable() : badAnswer();
};

export const createApiClient = ({
  ports,
  store,
  ledger,
}: ServiceBase): ApiClient => {
  const deviceToken = async (
    {access}: Endpoint,
    operatorId: string | null,
  ): Promise<string | null> =>
    access === 'public' || operatorId === null
      ? null
      : ports.secrets
          .get(tokenItem('device', operatorId))
          .catch(refuseKeychain);

  return {
    async call(definition, request, options = {}) {
      const {timeoutMs = TIMEOUT_MS, apiUrl} = options;
      const {device} = ledger.head();
      const baseUrl =
        apiUrl ?? (device.mode === 'linked' ? device.apiUrl : null);
      if (baseUrl === null) {
        throw new Refusal(
          'notLinked',
          'This phone is not linked to an operator',
        );
      }
      const token =
        options.token ?? (await deviceToken(definition, device.operatorId));
      const pending = store.dispatch(
        farestubApi.endpoints.send.initiate(
          {...callOf(definition, request), baseUrl, token},
          {track: false},
        ),
      );
      let timedOut = false;
      const cancelTimer = ports.clock.after(timeoutMs, () => {
        timedOut = true;
        pending.abort();
      });
      const {data, error} = await pending;
      cancelTimer();
      if (error) {
        throw timedOut
          ? new Refusal('apiTimeout', 'The server took too long to answer')
          : refusalOf(error);
      }
      const answer = definition.response.safeParse(data);
      if (!answer.success) {
        throw badAnswer();
      }
      return answer.data as ResponseOf<typeof definition>;
    },
  };
};

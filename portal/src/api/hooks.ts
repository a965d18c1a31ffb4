import {callOf} from '@farestub/core/api/endpoint';
import type {
  Endpoint,
  RequestOf,
  ResponseOf,
} from '@farestub/core/api/endpoint';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useCallback} from 'react';
import {failureOf} from './failure';
import type {Failure} from './failure';
import {portalApi} from './portalApi';
import type {Call} from './portalApi';

const describe = <Definition extends Endpoint>(
  definition: Definition,
  request: RequestOf<Definition>,
): Call => ({
  ...callOf(definition, request),
  isPublic: definition.access === 'public',
});

export interface Reading<Data> {
  /** The last answer. It stays while the next page or filter loads. */
  data: Data | undefined;
  /** `data` answers an earlier request. */
  isOutdated: boolean;
  failure: Failure | undefined;
  refetch: () => void;
}

/** Reads an endpoint. A `null` request reads nothing. */
export const useRead = <Definition extends Endpoint>(
  definition: Definition,
  request: RequestOf<Definition> | null,
  {everyMs}: {everyMs?: number} = {},
): Reading<ResponseOf<Definition>> => {
  const {data, currentData, error, refetch} = portalApi.useReadQuery(
    request ? describe(definition, request) : skipToken,
    {
      pollingInterval: everyMs,
      skipPollingIfUnfocused: true,
      refetchOnFocus: everyMs !== undefined,
    },
  );
  return {
    data: (error ? currentData : data) as ResponseOf<Definition> | undefined,
    isOutdated: currentData === undefined,
    failure: error && failureOf(error),
    refetch,
  };
};

type Caller<Definition extends Endpoint> = (
  request: RequestOf<Definition>,
) => Promise<ResponseOf<Definition>>;

const useCaller = <Definition extends Endpoint>(
  definition: Definition,
  send: (call: Call) => {unwrap: () => Promise<unknown>},
): Caller<Definition> =>
  useCallback(
    request =>
      send(describe(definition, request)).unwrap() as Promise<
        ResponseOf<Definition>
      >,
    [send, definition],
  );

/** Calls an endpoint on demand. The promise rejects with a `Failure`. */
export const useWrite = <Definition extends Endpoint>(
  definition: Definition,
): Caller<Definition> => useCaller(definition, portalApi.useWriteMutation()[0]);

/** Reads an endpoint on demand, for a change that must start from the latest. */
export const useReadNow = <Definition extends Endpoint>(
  definition: Definition,
): Caller<Definition> =>
  useCaller(definition, portalApi.useReadNowMutation()[0]);

/** Saves an endpoint's answer as a file. A plain link could not carry the token. */
export const useDownload = <Definition extends Endpoint>(
  definition: Definition,
): ((request: RequestOf<Definition>, fileName: string) => Promise<void>) => {
  const [download] = portalApi.useDownloadMutation();
  return async (request, fileName) => {
    const href = await download(describe(definition, request)).unwrap();
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
  };
};

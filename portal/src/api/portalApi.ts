import {apiErrorSchema} from '@farestub/core/api/endpoint';
import type {HttpCall} from '@farestub/core/api/endpoint';
import {createApi, fetchBaseQuery} from '@reduxjs/toolkit/query/react';
import type {BaseQueryFn, FetchArgs} from '@reduxjs/toolkit/query/react';
import {selectSession, tokenRefused} from '../session/sessionSlice';
import type {SessionState} from '../session/sessionSlice';
import {UNREACHABLE} from './failure';
import type {Failure} from './failure';

const READ_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 120_000;
const GZIP_FROM_LENGTH = 64 * 1024;

/**
 * Every read carries this tag, and every write invalidates it. Only the few
 * reads on the open page are fetched again, and no list can be left stale.
 */
export const OPERATOR_DATA = 'OperatorData';

export interface Call extends HttpCall {
  isPublic: boolean;
}

const tagsOf = (
  _answer: unknown,
  _error: unknown,
  {isPublic}: Call,
): (typeof OPERATOR_DATA)[] => (isPublic ? [] : [OPERATOR_DATA]);

const send = fetchBaseQuery({baseUrl: '/'});

/** An imported network is megabytes of JSON, and a fraction of that gzipped. */
const encode = async (
  body: unknown,
): Promise<{body: unknown; headers: object}> => {
  const json = JSON.stringify(body) ?? '';
  if (json.length < GZIP_FROM_LENGTH) {
    return {body, headers: {}};
  }
  const gzipped = new Response(
    new Blob([json]).stream().pipeThrough(new CompressionStream('gzip')),
    {headers: {'content-type': 'application/json'}},
  );
  return {body: await gzipped.blob(), headers: {'content-encoding': 'gzip'}};
};

const baseQuery: BaseQueryFn<FetchArgs & Call, unknown, Failure> = async (
  {isPublic, ...call},
  api,
) => {
  const {token} = selectSession(api.getState() as {session: SessionState});
  const bearer = isPublic ? null : token;
  const {body, headers} = await encode(call.body);
  const authorization = bearer ? `Bearer ${bearer}` : undefined;
  const {data, error} = await send(
    {...call, body, headers: {...headers, authorization}},
    api,
    {},
  );
  if (!error) {
    return {data};
  }
  if (error.status === 401 && bearer) {
    api.dispatch(tokenRefused(bearer));
  }
  return {
    error: apiErrorSchema.safeParse(error.data).data?.error ?? UNREACHABLE,
  };
};

/** Carries every endpoint that `core` defines. `./hooks` gives each its types. */
export const portalApi = createApi({
  baseQuery,
  tagTypes: [OPERATOR_DATA],
  refetchOnMountOrArgChange: 5,
  refetchOnReconnect: true,
  endpoints: build => ({
    read: build.query<unknown, Call>({
      query: call => ({...call, timeout: READ_TIMEOUT_MS}),
      providesTags: tagsOf,
    }),
    /** A read that no cache answers or keeps. */
    readNow: build.mutation<unknown, Call>({
      query: call => ({...call, timeout: WRITE_TIMEOUT_MS}),
    }),
    write: build.mutation<unknown, Call>({
      query: call => ({...call, timeout: WRITE_TIMEOUT_MS}),
      invalidatesTags: tagsOf,
    }),
    /** Answers with an object URL, which the caller revokes. */
    download: build.mutation<string, Call>({
      query: call => ({
        ...call,
        responseHandler: async response =>
          response.ok
            ? URL.createObjectURL(await response.blob())
            : response.json(),
      }),
    }),
  }),
});

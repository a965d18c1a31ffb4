import {createApi, fetchBaseQuery} from '@reduxjs/toolkit/query';
import type {BaseQueryFn, FetchBaseQueryError} from '@reduxjs/toolkit/query';
import type {HttpCall} from '@farestub/core/api/endpoint';
import type {Ports} from '../ports';

interface AddressedCall extends HttpCall {
  baseUrl: string;
  token: string | null;
}

const baseQuery: BaseQueryFn<AddressedCall, unknown, FetchBaseQueryError> = (
  {baseUrl, token, ...call},
  api,
  options,
) =>
  fetchBaseQuery({baseUrl, fetchFn: (api.extra as Ports).http.fetch})(
    {
      ...call,
      headers: token === null ? {} : {authorization: `Bearer ${token}`},
    },
    api,
    options,
  );

/** One mutation carries every endpoint that `core` defines: no answer may come from a cache. */
export const farestubApi = createApi({
  reducerPath: 'api',
  baseQuery,
  endpoints: build => ({
    send: build.mutation<unknown, AddressedCall>({query: call => call}),
  }),
});

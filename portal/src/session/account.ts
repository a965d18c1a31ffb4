import type {Account} from '@farestub/core/api/account';
import {createSafeContext} from '@mantine/core';

/** The signed-in administrator and their operator. */
export const [AccountProvider, useAccount] = createSafeContext<Account>(
  'useAccount is for pages under RequireSession',
);

export const isSetUp = ({counts}: Account): boolean =>
  Object.values(counts).every(count => count > 0);

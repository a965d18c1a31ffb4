import {SimpleGrid} from '@mantine/core';
import type {ReactNode} from 'react';
import {CopyField} from '../../components';
import {useAccount} from '../../session/account';

/** What a phone needs to know to link itself to this operator. */
export const LinkDetails = (): ReactNode => (
  <SimpleGrid cols={{base: 1, sm: 2}}>
    <CopyField label="Server address" value={window.location.origin} />
    <CopyField label="Operator code" value={useAccount().operator.code} />
  </SimpleGrid>
);

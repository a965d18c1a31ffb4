import {isBlocked} from '@farestub/core/import';
import type {ImportPlan, RouteChange} from '@farestub/core/import';
import {Alert} from '@mantine/core';
import {IconCheck, IconPencil, IconPlus} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Panel, StatTiles, TextLink} from '../../../components';
import {useFormat} from '../../../hooks';
import {ProblemList} from '../ProblemList';
import {ChangeList} from './ChangeList';
import {Destination, Pricing} from './Choices';
import type {Previewed, Request} from './useImport';

const Counts = ({changes, newGroups}: ImportPlan): ReactNode => {
  const {number, count} = useFormat();
  const total = (wanted: RouteChange['action']): string =>
    number(changes.filter(({action}) => action === wanted).length);
  return (
    <StatTiles
      stats={[
        {
          label: 'New routes',
          value: total('add'),
          note:
            newGroups.length > 0
              ? `and ${count(newGroups.length, 'new group')}`
              : undefined,
          icon: IconPlus,
          tone: 'green',
        },
        {
          label: 'Changed',
          value: total('update'),
          icon: IconPencil,
          tone: 'yellow',
        },
        {
          label: 'Unchanged',
          value: total('unchanged'),
          icon: IconCheck,
          tone: 'gray',
        },
      ]}
    />
  );
};

interface Props {
  previewed: Previewed;
  onChange: (request: Request) => void;
}

export const PreviewParts = ({previewed, onChange}: Props): ReactNode => {
  const {preview} = previewed;
  const {problems} = preview;
  const blocked = isBlocked(preview);
  return (
    <>
      {blocked ? (
        <Alert color="red" title="This cannot be imported yet">
          Nothing was changed. Put right the errors below, then try again.{' '}
          {problems.some(({code}) => code === 'currencyDiffers') && (
            <TextLink to="/settings/operator" c="inherit" underline="always">
              Change your currency
            </TextLink>
          )}
        </Alert>
      ) : (
        <Counts {...preview} />
      )}
      <Destination {...previewed} onChange={onChange} />
      <Pricing {...previewed} onChange={onChange} />
      {problems.length > 0 && (
        <Panel
          flush
          title={blocked ? 'Problems' : 'Warnings'}
          description={!blocked && 'These do not stop the import.'}>
          <ProblemList
            problems={problems}
            maxHeight={blocked ? undefined : 270}
          />
        </Panel>
      )}
      {!blocked && <ChangeList {...previewed} />}
    </>
  );
};

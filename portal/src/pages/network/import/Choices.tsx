import {hasFares} from '@farestub/core/model';
import {Alert, Button, Group, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {Lookup, Panel} from '../../../components';
import {useFormat} from '../../../hooks';
import {FillForm} from '../grid/FillForm';
import {routeTitle} from '../labels';
import type {Previewed, Request} from './useImport';

interface Props extends Previewed {
  onChange: (request: Request) => void;
}

/** Lets a lone stop list or fare chart go into any route. */
export const Destination = ({
  request,
  preview,
  before,
  onChange,
}: Props): ReactNode => {
  const [change] = preview.changes;
  const target = change && before.get(change.route.id);
  const outcome = target
    ? `This updates ${routeTitle(target)}.`
    : 'This becomes a new route, unless you choose one to update.';
  return (
    preview.routeCount === 1 &&
    before.size > 0 && (
      <Panel
        flush
        title="Which route is it for?"
        description={change && outcome}
        actions={
          <Lookup
            of="route"
            aria-label="Route to update"
            placeholder={
              target ? 'Choose another route' : 'Choose a route to update'
            }
            clearable
            w="22rem"
            value={request.into ?? null}
            onChange={into => onChange({...request, into: into ?? undefined})}
          />
        }>
        {null}
      </Panel>
    )
  );
};

/** Offers one formula for all the routes that would have no fares. */
export const Pricing = ({
  request,
  preview: {changes},
  onChange,
}: Props): ReactNode => {
  const {count} = useFormat();
  const [isOpen, {open, close}] = useDisclosure();
  const {pricing} = request;
  const unpriced = changes.filter(({route}) => !hasFares(route));
  const example = unpriced[0] ?? (pricing && changes[0]);
  if (!example) {
    return null;
  }
  const advice = pricing
    ? 'A route needs coordinates at every stop to be priced by distance.'
    : 'A route sells no ticket until it has fares. Set them here with one formula, or later route by route.';

  return (
    <Alert role="status" color={unpriced.length > 0 ? 'yellow' : 'green'}>
      <Group gap="xs">
        <Text size="sm" flex="1 1 18rem">
          {unpriced.length > 0 ? (
            <>
              <b>
                {count(unpriced.length, 'route has', 'routes have')} no fares.
              </b>{' '}
              {advice}
            </>
          ) : (
            `Routes that came without fares are priced by ${pricing?.by}.`
          )}
        </Text>
        {pricing && (
          <Button
            variant="default"
            onClick={() => onChange({...request, pricing: undefined})}>
            Remove formula
          </Button>
        )}
        <Button variant="default" onClick={open}>
          {pricing ? 'Change formula' : 'Set fares'}
        </Button>
      </Group>
      {isOpen && (
        <FillForm
          title="Price the routes that have no fares"
          stops={example.route.stages}
          onFill={fill => onChange({...request, pricing: fill})}
          onClose={close}
        />
      )}
    </Alert>
  );
};

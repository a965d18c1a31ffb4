import type {Bus} from '@farestub/core/api/reports';
import {Badge, Group, Text} from '@mantine/core';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {Ago, TextLink} from '../../components';
import {useFormat} from '../../hooks';
import {routeOf, vehicleOf} from '../labels';
import classes from './Fleet.module.css';
import {LineDiagram} from './LineDiagram';

const Figure = ({
  note,
  children,
}: {
  note: string;
  children: ReactNode;
}): ReactNode => (
  <div>
    <Group justify="flex-end" fw={800} h={28}>
      {children}
    </Group>
    <Text size="xs" c="dimmed">
      {note}
    </Text>
  </div>
);

export const BusRow = memo(({bus}: {bus: Bus}): ReactNode => {
  const {count, money, number} = useFormat();
  const {position, totals} = bus;
  return (
    <li className={classes.bus}>
      <div>
        <Group gap={6}>
          <TextLink
            to={`/trips/${bus.id}`}
            className={classes.open}
            size="md"
            fw={800}>
            {vehicleOf(bus)}
          </TextLink>
          {bus.silent && <Badge color="yellow">Silent</Badge>}
          {bus.backlog > 0 && (
            <Badge color="gray">{number(bus.backlog)} to send</Badge>
          )}
        </Group>
        <Text size="sm" truncate>
          {routeOf(bus)}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {bus.staffName}
        </Text>
      </div>
      <LineDiagram bus={bus} />
      <div className={classes.figures}>
        <Figure note="on board">{number(bus.onBoard)}</Figure>
        <Figure note={count(totals.sales.tickets, 'ticket')}>
          {money(totals.sales.amount, bus.currency)}
        </Figure>
        <Figure
          note={
            position
              ? `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`
              : 'No GPS position'
          }>
          <Badge color={bus.silent ? 'yellow' : 'green'}>
            <Ago instant={bus.lastHeardAt} />
          </Badge>
        </Figure>
      </div>
    </li>
  );
});

import {createBooking, newBookingSchema} from '@farestub/core/api/bookings';
import type {Booking} from '@farestub/core/api/bookings';
import {getRoute} from '@farestub/core/api/network';
import {Select, SimpleGrid, TextInput} from '@mantine/core';
import type {ComboboxItem} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {z} from 'zod';
import {newId, useRead, useWrite} from '../../api';
import {Lookup, notifyDone, notifyFailure} from '../../components';
import {FormModal} from '../../forms';
import {useFormat} from '../../hooks';

type Typed = {
  routeId: string | null;
  fromOrder: string | null;
  toOrder: string | null;
  travelDate: string;
  passengerName: string;
  email: string;
};

const schema = z.preprocess(
  (typed: Typed) => ({
    ...typed,
    fromOrder: typed.fromOrder && Number(typed.fromOrder),
    toOrder: typed.toOrder && Number(typed.toOrder),
    email: typed.email.trim() || undefined,
  }),
  newBookingSchema,
);

const NOT_MAILED = {
  code: 'mailUnavailable',
  message: 'The booking is made, but its mail could not be sent.',
};

interface Props {
  onBooked: (booking: Booking) => void;
  onClose: () => void;
}

export const NewBooking = ({onBooked, onClose}: Props): ReactNode => {
  const {today} = useFormat();
  const create = useWrite(createBooking);
  // One id for the form, so that trying again after a lost answer books nobody twice.
  const [requestId] = useState(newId);
  const [chosen, setChosen] = useState<ComboboxItem | null>(null);
  const {data, failure, isOutdated} = useRead(
    getRoute,
    chosen && {params: {id: chosen.value}},
  );
  const stopProps = {
    data: data?.route.stages.map(({name}, index) => ({
      value: String(index + 1),
      label: `${index + 1}. ${name}`,
    })),
    disabled: isOutdated,
    searchable: true,
    allowDeselect: false,
    nothingFoundMessage: 'No such stop',
  };
  const blank: Typed = {
    routeId: null,
    fromOrder: null,
    toOrder: null,
    travelDate: today(),
    passengerName: '',
    email: '',
  };

  return (
    <FormModal
      title="New booking"
      submitLabel="Book"
      size="lg"
      schema={schema}
      initialValues={blank}
      onSubmit={async body => {
        const booking = await create({body: {...body, requestId}});
        if (booking.mailed) {
          notifyDone(`Mailed to ${body.email}`);
        } else if (body.email) {
          notifyFailure(NOT_MAILED);
        }
        onBooked(booking);
      }}
      onClose={onClose}>
      {form => (
        <>
          <Lookup
            {...form.getInputProps('routeId')}
            of="route"
            label="Route"
            placeholder="Search by code or name"
            data-autofocus
            error={form.errors.routeId ?? failure?.message}
            value={chosen}
            onChange={route => {
              setChosen(route);
              form.setValues({
                routeId: route?.value ?? null,
                fromOrder: null,
                toOrder: null,
              });
            }}
          />
          <SimpleGrid cols={2}>
            <Select
              label="From"
              {...stopProps}
              {...form.getInputProps('fromOrder')}
            />
            <Select
              label="To"
              {...stopProps}
              {...form.getInputProps('toOrder')}
            />
            <TextInput
              label="Travel date"
              type="date"
              min={today()}
              {...form.getInputProps('travelDate')}
            />
            <TextInput
              label="Passenger (optional)"
              autoComplete="off"
              {...form.getInputProps('passengerName')}
            />
          </SimpleGrid>
          <TextInput
            label="E-mail (optional)"
            description="The QR is mailed here. The address is not kept."
            type="email"
            autoComplete="off"
            {...form.getInputProps('email')}
          />
        </>
      )}
    </FormModal>
  );
};

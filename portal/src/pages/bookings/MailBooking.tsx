import {mailBooking} from '@farestub/core/api/bookings';
import {formatBookingCode} from '@farestub/core/bookings';
import {TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useWrite} from '../../api';
import {FormModal} from '../../forms';

export const MailBooking = ({
  code,
  onClose,
}: {
  code: string;
  onClose: () => void;
}): ReactNode => {
  const mail = useWrite(mailBooking);
  return (
    <FormModal
      title={`Mail booking ${formatBookingCode(code)}`}
      submitLabel="Send"
      done="The QR is on its way"
      schema={mailBooking.body}
      initialValues={{email: ''}}
      onSubmit={body => mail({params: {code}, body})}
      onClose={onClose}>
      {form => (
        <TextInput
          label="Passenger's e-mail"
          type="email"
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('email')}
        />
      )}
    </FormModal>
  );
};

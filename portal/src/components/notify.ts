import {notifications} from '@mantine/notifications';
import {failureOf} from '../api';

const TOAST = {withBorder: true, closeButtonProps: {'aria-label': 'Dismiss'}};

export const notifyDone = (message: string): void => {
  notifications.show({...TOAST, message, color: 'green', role: 'status'});
};

export const notifyFailure = (thrown: unknown): void => {
  notifications.show({
    ...TOAST,
    message: failureOf(thrown).message,
    color: 'red',
    autoClose: false,
  });
};

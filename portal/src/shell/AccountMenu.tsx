import {changePassword} from '@farestub/core/api/account';
import {logout} from '@farestub/core/api/phone';
import {
  Avatar,
  Box,
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import {
  IconCheck,
  IconDeviceDesktop,
  IconLock,
  IconLogout,
  IconMoon,
  IconSelector,
  IconSun,
} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useDispatch} from 'react-redux';
import {useWrite} from '../api';
import {FormModal} from '../forms/FormModal';
import {NewPasswordField, PasswordField} from '../forms/PasswordField';
import {useAccount} from '../session/account';
import {signedOut} from '../session/sessionSlice';
import classes from './Shell.module.css';

const SCHEMES = [
  {scheme: 'auto', label: 'As this device', Icon: IconDeviceDesktop},
  {scheme: 'light', label: 'Light', Icon: IconSun},
  {scheme: 'dark', label: 'Dark', Icon: IconMoon},
] as const;

const ChangePassword = ({onClose}: {onClose: () => void}): ReactNode => {
  const change = useWrite(changePassword);
  return (
    <FormModal
      title="Change password"
      submitLabel="Change password"
      done="Password changed. Your other sessions have ended."
      schema={changePassword.body}
      initialValues={{current: '', password: ''}}
      onSubmit={body => change({body})}
      onClose={onClose}>
      {form => (
        <>
          <PasswordField
            label="Current password"
            data-autofocus
            {...form.getInputProps('current')}
          />
          <NewPasswordField {...form.getInputProps('password')} />
        </>
      )}
    </FormModal>
  );
};

export const AccountMenu = (): ReactNode => {
  const {admin, operator} = useAccount();
  const {colorScheme, setColorScheme} = useMantineColorScheme();
  const [isChanging, setChanging] = useState(false);
  const endSession = useWrite(logout);
  const dispatch = useDispatch();

  const signOut = async (): Promise<void> => {
    // This browser forgets the token even when the server can't be told.
    await Promise.allSettled([endSession({})]);
    dispatch(signedOut());
  };

  return (
    <>
      <Menu
        position="top"
        width={224}
        shadow="md"
        withinPortal={false}
        withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <UnstyledButton className={classes.account}>
            <Avatar name={admin.name} color="brand" size={36} aria-hidden />
            <Box component="span" flex={1} miw={0}>
              <Text
                component="span"
                display="block"
                size="sm"
                fw={700}
                truncate>
                {admin.name}
              </Text>
              <Text
                component="span"
                display="block"
                size="xs"
                c="dimmed"
                truncate>
                {operator.name}
              </Text>
            </Box>
            <IconSelector size={18} aria-hidden />
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>Appearance</Menu.Label>
          {SCHEMES.map(({scheme, label, Icon}) => (
            <Menu.Item
              key={scheme}
              aria-current={scheme === colorScheme}
              leftSection={<Icon size={18} aria-hidden />}
              rightSection={
                scheme === colorScheme && <IconCheck size={16} aria-hidden />
              }
              onClick={() => setColorScheme(scheme)}>
              {label}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item
            leftSection={<IconLock size={18} aria-hidden />}
            onClick={() => setChanging(true)}>
            Change password
          </Menu.Item>
          <Menu.Item
            leftSection={<IconLogout size={18} aria-hidden />}
            onClick={signOut}>
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isChanging && <ChangePassword onClose={() => setChanging(false)} />}
    </>
  );
};

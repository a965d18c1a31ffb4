import {Box, Button, Drawer, Group, Text, VisuallyHidden} from '@mantine/core';
import {useDidUpdate, useDisclosure, useMediaQuery} from '@mantine/hooks';
import {IconAlertTriangle, IconMenu2} from '@tabler/icons-react';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import {
  NavLink,
  Outlet,
  ScrollRestoration,
  useLocation,
  useNavigation,
} from 'react-router';
import {IconButton} from '../components/IconButton';
import {useAccount} from '../session/account';
import {AttentionCount} from './AttentionCount';
import {Brand} from './Brand';
import classes from './Shell.module.css';
import {Sidebar} from './Sidebar';

const TopBar = (): ReactNode => {
  const {operator} = useAccount();
  const [isOpen, {open, close}] = useDisclosure();
  return (
    <Group component="header" className={classes.bar} gap="xs" wrap="nowrap">
      <IconButton icon={IconMenu2} label="Menu" size={44} onClick={open} />
      <Brand />
      <Text size="sm" fw={600} c="dimmed" ml="auto" truncate>
        {operator.name}
      </Text>
      <NavLink to="/attention" className={`mantine-focus-auto ${classes.link}`}>
        <IconAlertTriangle size={19} aria-hidden />
        <VisuallyHidden>Needs attention</VisuallyHidden>
        <AttentionCount />
      </NavLink>
      <Drawer.Root opened={isOpen} onClose={close} size="18rem">
        <Drawer.Overlay />
        <Drawer.Content aria-label="Menu">
          <Sidebar onClose={close} />
        </Drawer.Content>
      </Drawer.Root>
    </Group>
  );
};

export const Shell = (): ReactNode => {
  const main = useRef<HTMLElement>(null);
  const {pathname} = useLocation();
  const isLeaving = useNavigation().state !== 'idle';
  const isWide = useMediaQuery('(min-width: 62em)', undefined, {
    getInitialValueInEffect: false,
  });
  const focusMain = (): void => main.current?.focus({preventScroll: true});

  // After a link is followed, keyboard and screen reader go on from the new page.
  useDidUpdate(focusMain, [pathname]);

  return (
    <>
      <Button
        component="a"
        href="#main"
        className={classes.skip}
        onClick={event => {
          event.preventDefault();
          focusMain();
        }}>
        Skip to content
      </Button>
      {isWide ? (
        <header className={classes.rail}>
          <Sidebar />
        </header>
      ) : (
        <TopBar />
      )}
      <Box
        component="main"
        id="main"
        ref={main}
        tabIndex={-1}
        className={classes.main}
        aria-busy={isLeaving}>
        <Outlet />
      </Box>
      <ScrollRestoration />
    </>
  );
};

import {CloseButton, Group} from '@mantine/core';
import type {ReactNode} from 'react';
import {NavLink} from 'react-router';
import {isSetUp, useAccount} from '../session/account';
import {AccountMenu} from './AccountMenu';
import {Brand} from './Brand';
import classes from './Shell.module.css';
import type {NavItem} from './navItem';
import {GET_STARTED, NAVIGATION} from './navigation';

/** `onClose` is given where it is a drawer. */
export const Sidebar = ({onClose}: {onClose?: () => void}): ReactNode => {
  const account = useAccount();
  const link = ({to, label, icon: Icon, Count}: NavItem): ReactNode => (
    <NavLink
      key={to}
      to={to}
      className={`mantine-focus-auto ${classes.link}`}
      onClick={onClose}>
      <Icon size={19} aria-hidden />
      {label}
      {Count && <Count />}
    </NavLink>
  );
  return (
    <div className={classes.sidebar}>
      <Group justify="space-between" px="lg" py="md">
        <Brand />
        {onClose && (
          <CloseButton size="lg" aria-label="Close menu" onClick={onClose} />
        )}
      </Group>
      <nav aria-label="Main" className={classes.links}>
        {!isSetUp(account) && link(GET_STARTED)}
        {NAVIGATION.map(({caption, items}, index) => (
          <div key={index} role="group" aria-label={caption}>
            {caption && (
              <p className={classes.caption} aria-hidden>
                {caption}
              </p>
            )}
            {items.map(link)}
          </div>
        ))}
      </nav>
      <AccountMenu />
    </div>
  );
};

import {getSettings} from '@farestub/core/api/network';
import type {ReactNode} from 'react';
import {NavLink, Navigate, useParams} from 'react-router';
import {useRead} from '../../../api';
import {Loaded, Page} from '../../../components';
import {FareRules} from './FareRules';
import {ExpenseTypes, Groups} from './Lists';
import {OperatorDetails} from './OperatorDetails';
import classes from './SettingsPage.module.css';
import {TicketTemplate} from './TicketTemplate';

const PARTS = [
  {path: 'fares', label: 'Fare rules', Part: FareRules},
  {path: 'ticket', label: 'Ticket', Part: TicketTemplate},
  {path: 'groups', label: 'Route groups', Part: Groups},
  {path: 'expenses', label: 'Expense types', Part: ExpenseTypes},
  {path: 'operator', label: 'Operator', Part: OperatorDetails},
];

export const SettingsPage = (): ReactNode => {
  const {part} = useParams();
  const reading = useRead(getSettings, {});
  const shown = PARTS.find(({path}) => path === part);
  if (!shown) {
    return <Navigate to="/settings/fares" replace />;
  }
  return (
    <Page
      title="Rules and settings"
      description="They hold for every route and every phone.">
      <nav aria-label="Settings" className={classes.tabs}>
        {PARTS.map(({path, label}) => (
          <NavLink
            key={path}
            to={`/settings/${path}`}
            className="mantine-focus-auto">
            {label}
          </NavLink>
        ))}
      </nav>
      <Loaded reading={reading}>{saved => <shown.Part saved={saved} />}</Loaded>
    </Page>
  );
};

import {getRoute, getSettings} from '@farestub/core/api/network';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useParams} from 'react-router';
import {newId, useRead} from '../../../api';
import {Loaded, Page} from '../../../components';
import {useFormat} from '../../../hooks';
import {routeTitle} from '../labels';
import {RouteEditor} from './RouteEditor';
import {blankRoute} from './routeValues';
import type {RouteRecord} from './routeValues';

const BACK = {to: '/routes', label: 'All routes'};

const WithSettings = ({saved}: {saved: RouteRecord}): ReactNode => (
  <Loaded reading={useRead(getSettings, {})}>
    {({settings}) => (
      <RouteEditor key={saved.route.id} saved={saved} settings={settings} />
    )}
  </Loaded>
);

export const NewRoutePage = (): ReactNode => {
  const [route] = useState(() => blankRoute(newId()));
  return (
    <Page title="New route" back={BACK}>
      <WithSettings saved={{route, version: null}} />
    </Page>
  );
};

export const RoutePage = (): ReactNode => {
  const {id = ''} = useParams();
  const {dateTime} = useFormat();
  const reading = useRead(getRoute, {params: {id}});
  const route = reading.data?.route;
  return (
    <Page
      title={route ? routeTitle(route) : 'Route'}
      description={
        route &&
        `Last saved ${dateTime(route.updatedAt)}. An open trip keeps the stages and fares that it started with.`
      }
      back={BACK}>
      <Loaded reading={reading}>
        {saved => <WithSettings saved={saved} />}
      </Loaded>
    </Page>
  );
};

import {getSettings, importRoutes} from '@farestub/core/api/network';
import type {ImportCounts} from '@farestub/core/api/network';
import {getConfig} from '@farestub/core/api/phone';
import type {Fill} from '@farestub/core/fareGrid';
import {hasFares} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import type {ComboboxItem} from '@mantine/core';
import {useEffect, useRef, useState} from 'react';
import {failureOf, useReadNow, useWrite} from '../../../api';
import {useUrlParams} from '../../../hooks';
import type {Preview, Source} from './preview';
import {runPreview} from './runPreview';

/** What the user has chosen. */
export interface Request {
  source: Source;
  into?: ComboboxItem;
  pricing?: Fill;
}

export interface Previewed {
  request: Request;
  preview: Preview;
  /** The routes that it was planned on, by id, and their `configVersion`. */
  before: Map<string, PackedRoute>;
  basedOn: number;
}

export interface AppliedCounts extends ImportCounts {
  /** Routes of the source that still have no fares. */
  unpriced: number;
}

interface State {
  reading?: {name: string; percent: number};
  previewed?: Previewed;
  isApplying?: boolean;
  counts?: AppliedCounts;
  problem?: string;
}

export interface Import extends State {
  read: (request: Request) => void;
  /** Stops reading, and goes back to what was on show. */
  cancel: () => void;
  apply: (previewed: Previewed) => void;
  startOver: () => void;
}

const OVERTAKEN =
  'Someone else changed one of these routes meanwhile, so nothing was imported. This preview now starts from their change: check it, then import.';

export const useImport = (): Import => {
  const readConfig = useReadNow(getConfig);
  const readSettings = useReadNow(getSettings);
  const write = useWrite(importRoutes);
  const [, setParams] = useUrlParams();
  const [state, setState] = useState<State>({});
  const running = useRef<AbortController>(null);
  const update = (changes: State): void =>
    setState(now => ({...now, ...changes}));

  useEffect(() => () => running.current?.abort(), []);

  const read = async (request: Request, problem?: string): Promise<void> => {
    running.current?.abort();
    running.current = new AbortController();
    const {signal} = running.current;
    const {source, into, pricing} = request;
    const onPercent = (percent: number): void =>
      update({reading: {name: source.name, percent}, problem: undefined});
    onPercent(0);
    try {
      const [{routes, configVersion}, {settings}] = await Promise.all([
        readConfig({query: {since: 0}}),
        readSettings({}),
      ]);
      const job = {source, settings, routes, pricing, intoRouteId: into?.value};
      const preview = await runPreview(job, signal, onPercent);
      const before = new Map(routes.map(route => [route.id, route]));
      setState({
        previewed: {request, preview, before, basedOn: configVersion},
        problem,
      });
    } catch (thrown) {
      if (!signal.aborted) {
        update({reading: undefined, problem: failureOf(thrown).message});
      }
    }
  };

  const apply = async ({
    request,
    preview,
    basedOn,
  }: Previewed): Promise<void> => {
    const routes = preview.changes
      .filter(({action}) => action !== 'unchanged')
      .map(({route}) => route);
    update({isApplying: true, problem: undefined});
    try {
      const counts = await write({
        body: {dryRun: false, basedOn, groups: preview.newGroups, routes},
      });
      const unpricedChanges = preview.changes.filter(
        ({route}) => !hasFares(route),
      );
      setState({counts: {...counts, unpriced: unpricedChanges.length}});
    } catch (thrown) {
      const {code, message} = failureOf(thrown);
      update({isApplying: false, problem: message});
      if (code === 'staleVersion') {
        await read(request, OVERTAKEN);
      }
    }
  };

  return {
    ...state,
    read: request => void read(request),
    apply,
    cancel() {
      running.current?.abort();
      update({reading: undefined});
    },
    startOver() {
      running.current?.abort();
      setState({});
      setParams({search: null, show: null});
    },
  };
};

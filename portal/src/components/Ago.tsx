import {useInterval} from '@mantine/hooks';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {agoOf} from '../format';
import {useFormat} from '../hooks/useFormat';

const TICK_MS = 15_000;

export const Ago = ({instant}: {instant: string}): ReactNode => {
  const {dateTime} = useFormat();
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), TICK_MS, {autoInvoke: true});
  return (
    <time
      dateTime={instant}
      title={dateTime(instant)}
      style={{whiteSpace: 'nowrap'}}>
      {agoOf(now - Date.parse(instant))}
    </time>
  );
};

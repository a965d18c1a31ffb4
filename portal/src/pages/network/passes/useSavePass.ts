import {getPass, savePass} from '@farestub/core/api/network';
import type {Pass} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {useState} from 'react';
import {useReadNow, useWrite} from '../../../api';
import {unless} from '../editor/unless';

/** Saves a pass. If someone else got there first it says so once, and the next save goes through. */
export const useSavePass = (
  readVersion: number | null,
): ((pass: Pass) => Promise<void>) => {
  const read = useReadNow(getPass);
  const write = useWrite(savePass);
  const [version, setVersion] = useState(readVersion);

  return async pass => {
    if (await unless('staleVersion', write({body: {pass, version}}))) {
      return;
    }
    const latest = await unless('notFound', read({params: {id: pass.id}}));
    setVersion(latest?.version ?? null);
    throw new Refusal(
      'staleVersion',
      `Someone else ${latest ? 'changed' : 'deleted'} this pass while you were editing. Save again to keep it as it is here, or cancel.`,
    );
  };
};

import type {Endpoint, RequestOf} from '@farestub/core/api/endpoint';
import {Button} from '@mantine/core';
import {IconDownload} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useDownload} from '../api';
import {notifyFailure} from './notify';

interface Props<Definition extends Endpoint> {
  endpoint: Definition;
  request: RequestOf<Definition>;
  fileName: string;
  label?: string;
}

export const DownloadButton = <Definition extends Endpoint>({
  endpoint,
  request,
  fileName,
  label = 'Export CSV',
}: Props<Definition>): ReactNode => {
  const download = useDownload(endpoint);
  const [busy, setBusy] = useState(false);
  const start = async (): Promise<void> => {
    setBusy(true);
    await download(request, fileName).catch(notifyFailure);
    setBusy(false);
  };
  return (
    <Button
      variant="default"
      leftSection={<IconDownload size={18} aria-hidden />}
      loading={busy}
      onClick={start}>
      {label}
    </Button>
  );
};

import type {Failure} from '../../../api';
import type {Preview, PreviewJob} from './preview';

export type WorkerNews =
  {percent: number} | {preview: Preview} | {failure: Failure};

const NO_READER: Failure = {
  code: 'readerFailed',
  message:
    'The file reader did not start. Check the connection, then reload the page.',
};

/** Reads and plans off the page's thread, so that the page stays live and `signal` stops it at once. */
export const runPreview = (
  job: PreviewJob,
  signal: AbortSignal,
  onPercent: (percent: number) => void,
): Promise<Preview> => {
  signal.throwIfAborted();
  const worker = new Worker(new URL('./preview.worker.ts', import.meta.url), {
    type: 'module',
  });
  return new Promise<Preview>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    worker.onerror = () => reject(NO_READER);
    worker.onmessage = ({data: news}: MessageEvent<WorkerNews>) => {
      if ('percent' in news) {
        onPercent(news.percent);
      } else if ('preview' in news) {
        resolve(news.preview);
      } else {
        reject(news.failure);
      }
    };
    worker.postMessage(job);
  }).finally(() => worker.terminate());
};

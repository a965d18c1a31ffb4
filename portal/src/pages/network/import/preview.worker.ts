import '../../../forms/zodSetup';
import {failureOf} from '../../../api/failure';
import {makePreview} from './preview';
import type {PreviewJob} from './preview';
import type {WorkerNews} from './runPreview';

const tell = (news: WorkerNews): void => postMessage(news);

addEventListener('message', ({data: job}: MessageEvent<PreviewJob>) => {
  let told = 0;
  const onProgress = (fraction: number): void => {
    const percent = Math.floor(fraction * 100);
    if (percent > told) {
      told = percent;
      tell({percent});
    }
  };
  makePreview(job, onProgress).then(
    preview => tell({preview}),
    (thrown: unknown) => tell({failure: failureOf(thrown)}),
  );
});

import {Refusal} from '@farestub/core/refusal';

export interface JobOptions {
  /** Called with a fraction from 0 to 1 each time it increases by a whole percent. */
  onProgress?(fraction: number): void;
  /** Once aborted, the job throws `transferAborted` at its next progress report. */
  signal?: {readonly aborted: boolean};
}

export type ProgressReporter = (fraction: number) => void;

export const createProgressReporter = ({
  onProgress,
  signal,
}: JobOptions = {}): ProgressReporter => {
  let reportedPercent = 0;
  return fraction => {
    if (signal?.aborted) {
      throw new Refusal('transferAborted', 'The job was aborted by its signal');
    }
    const percent = Math.floor(Math.min(1, fraction) * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  };
};

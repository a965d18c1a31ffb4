import {failureOf} from '../../../api';

/** A call's answer, or `null` when it fails with `code`. */
export const unless = <Answer>(
  code: string,
  call: Promise<Answer>,
): Promise<Answer | null> =>
  call.catch((thrown: unknown) => {
    if (failureOf(thrown).code !== code) {
      throw thrown;
    }
    return null;
  });

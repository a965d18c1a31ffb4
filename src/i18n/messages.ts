import type {TFunction} from 'i18next';
import {z} from 'zod';
import {isRefusal} from '@farestub/core/refusal';
import type {Refusal} from '@farestub/core/refusal';

export type Issue = z.core.$ZodIssue;

/** A code that this version doesn't know, as a newer server may send, keeps its English reason. */
const describeRefusal = (
  t: TFunction,
  {code, message, details}: Pick<Refusal, 'code' | 'message' | 'details'>,
): string =>
  t(`refusals.${code}`, {
    defaultValue: '',
    replace: details,
    count: typeof details.count === 'number' ? details.count : undefined,
  }) || message;

/** What to say at a field. `showBound` writes a limit in the field's own unit. */
export const describeIssue = (
  t: TFunction,
  issue: Issue,
  showBound: (bound: number) => string = String,
): string => {
  if (issue.code === 'custom') {
    const {code, ...details} = issue.params ?? {};
    return describeRefusal(t, {code, message: issue.message, details});
  }
  if ('input' in issue && (issue.input ?? '') === '') {
    return t('refusals.required');
  }
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const low = issue.code === 'too_small';
    const bound = showBound(Number(low ? issue.minimum : issue.maximum));
    if (issue.origin === 'string') {
      return t(low ? 'validation.tooShort' : 'validation.tooLong', {bound});
    }
    if (issue.origin === 'array') {
      return t(low ? 'validation.tooFew' : 'validation.tooMany', {bound});
    }
    return issue.inclusive === false
      ? t(low ? 'validation.moreThan' : 'validation.lessThan', {bound})
      : t(low ? 'validation.atLeast' : 'validation.atMost', {bound});
  }
  return issue.code === 'invalid_type' && issue.expected === 'int'
    ? t('validation.wholeNumber')
    : t('validation.invalid');
};

/** What to tell the user about anything that was thrown. */
export const describeError = (t: TFunction, error: unknown): string => {
  if (isRefusal(error)) {
    return describeRefusal(t, error);
  }
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return issue ? describeIssue(t, issue) : t('refusals.unexpected');
};

import {toNestErrors} from '@hookform/resolvers';
import type {TFunction} from 'i18next';
import type {FieldError, FieldValues, Resolver} from 'react-hook-form';
import type {z} from 'zod';
import {describeIssue} from '../i18n/messages';
import type {Issue} from '../i18n/messages';

export interface IssueError extends FieldError {
  issue?: Issue;
}

/** The stock zod resolver drops an issue's code and limits, which translating it needs. */
export const schemaResolver =
  <Values extends FieldValues, Output>(
    schema: z.ZodType<Output, Values>,
    t: TFunction,
  ): Resolver<Values, unknown, Output> =>
  (values, _context, options) => {
    const result = schema.safeParse(values, {reportInput: true});
    if (result.success) {
      return {values: result.data, errors: {}};
    }
    const errors: Record<string, IssueError> = {};
    for (const issue of result.error.issues) {
      // The form library clears `root` before it submits, so a whole-form issue takes another name.
      errors[issue.path.join('.') || 'form'] ??= {
        type: issue.code,
        message: describeIssue(t, issue),
        issue,
      };
    }
    return {values: {}, errors: toNestErrors(errors, options)};
  };

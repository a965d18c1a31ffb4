import {Refusal} from '../refusal';
import type {RefusalDetails} from '../refusal';
import {IMPORT_LIMITS} from './limits';
import {PROBLEM_MESSAGES} from './messages';
import type {ProblemCode} from './messages';
import type {Problem} from './types';

const messageOf = (code: ProblemCode, details: RefusalDetails): string =>
  PROBLEM_MESSAGES[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
    String(details[name]),
  );

/** A problem that reading cannot go on from. */
export class ImportRefusal extends Refusal {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code, problem.message, problem.details);
    this.problem = problem;
  }
}

type Note<Result> = (
  code: ProblemCode,
  details?: RefusalDetails,
  row?: number | null,
) => Result;

/** Collects the problems of one import. */
export interface Report {
  warn: Note<void>;
  error: Note<void>;
  /** To be thrown, and handed to `caught` where the import ends. */
  refusal: Note<ImportRefusal>;
  /** Records a thrown refusal, and throws anything else again. */
  caught: (error: unknown) => void;
  add: (problem: Problem) => void;
  /** The same collection, for problems in another file or sheet. */
  within: (source: string) => Report;
  /** Errors first. Warnings with code `omittedWarning` are neither listed nor counted. */
  listProblems: (omittedWarning?: ProblemCode) => Problem[];
}

const isError = (problem: Problem): boolean => problem.severity === 'error';

export const isBlocked = ({
  problems,
}: {
  problems: readonly Problem[];
}): boolean => problems.some(isError);

export const createReport = (firstSource: string | null = null): Report => {
  const listed: Problem[] = [];
  const counts = new Map<string, number>();
  let total = 0;

  const add = (problem: Problem): void => {
    const kind = problem.severity + problem.code;
    const count = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, count);
    total += 1;
    if (count <= IMPORT_LIMITS.problemsListed) {
      listed.push(problem);
    }
  };

  const within = (source: string | null): Report => {
    const problemOf =
      (severity: Problem['severity']): Note<Problem> =>
      (code, details = {}, row = null) => ({
        code,
        severity,
        message: messageOf(code, details),
        details,
        source,
        row,
      });
    const warning = problemOf('warning');
    const error = problemOf('error');
    return {
      add,
      within,
      warn: (...note) => add(warning(...note)),
      error: (...note) => add(error(...note)),
      refusal: (...note) => new ImportRefusal(error(...note)),
      caught: thrown => {
        if (!(thrown instanceof ImportRefusal)) {
          throw thrown;
        }
        add(thrown.problem);
      },
      listProblems: omittedWarning => {
        const problems = [
          ...listed.filter(isError),
          ...listed.filter(
            problem => !isError(problem) && problem.code !== omittedWarning,
          ),
        ];
        const omittedCount = omittedWarning
          ? (counts.get(`warning${omittedWarning}`) ?? 0)
          : 0;
        const problemCount = total - omittedCount;
        if (problemCount > problems.length) {
          problems.push(warning('moreProblems', {total: problemCount}));
        }
        return problems;
      },
    };
  };

  return within(firstSource);
};

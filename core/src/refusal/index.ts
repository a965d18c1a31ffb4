export type RefusalDetails = Record<string, string | number>;

/**
 * A rule said no. Callers branch on `code`, which is also the app's translation
 * key; `message` is the English reason, for the API, the portal and logs.
 */
export class Refusal extends Error {
  readonly code: string;
  readonly details: RefusalDetails;

  constructor(
    code: string,
    message: string,
    details: RefusalDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

export const isRefusal = (error: unknown, code?: string): error is Refusal =>
  error instanceof Refusal && (code === undefined || error.code === code);

/** Options for a zod refinement, carrying a refusal's code and English reason. */
export const because = (
  code: string,
  message: string,
  path?: PropertyKey[],
): {error: string; params: {code: string}; path?: PropertyKey[]} => ({
  error: message,
  params: {code},
  path,
});

import {z} from 'zod';

const plainMessage: z.core.$ZodErrorMap = issue => {
  if ((issue.input ?? '') === '') {
    return 'Required';
  }
  const unit = issue.origin === 'string' ? ' characters' : '';
  switch (issue.code) {
    case 'too_small':
      return `At least ${issue.minimum}${unit}`;
    case 'too_big':
      return `At most ${issue.maximum}${unit}`;
    case 'invalid_type':
      return issue.expected === 'int' ? 'Use a whole number' : undefined;
    case 'invalid_format':
      return issue.format === 'email' ? 'Not an e-mail address' : undefined;
    default:
      return undefined;
  }
};

// The content security policy forbids the `eval` that zod's compiled parsers need.
z.config({customError: plainMessage, jitless: true});

import type {Deps} from '../deps';
import {HttpError} from '../http/errors';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string[];
  subject: string;
  text: string;
  attachments?: {filename: string; contentType: string; content: Buffer}[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const requireMailer = ({mailer}: Pick<Deps, 'mailer'>): Mailer => {
  if (!mailer) {
    throw new HttpError(
      503,
      'mailUnavailable',
      'This server cannot send mail: SMTP_URL is not set',
    );
  }
  return mailer;
};

/** Sends, or throws a 503 `mailUnavailable`. */
export const sendMail = async (
  deps: Pick<Deps, 'mailer' | 'logger'>,
  mail: Mail,
): Promise<void> => {
  const mailer = requireMailer(deps);
  try {
    await mailer.send(mail);
  } catch (err) {
    deps.logger.error({err}, 'Mail was not sent');
    throw new HttpError(
      503,
      'mailUnavailable',
      'The mail server did not take the message. Try again later',
    );
  }
};

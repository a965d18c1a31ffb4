import type {RequestHandler} from 'express';
import type {Mailer} from '../../server/src/mail/mailer';

const KEPT = 50;

/** Prints each mail, and shows the latest on a page, in place of sending it. */
export const createMailbox = (): {mailer: Mailer; page: RequestHandler} => {
  let letters: string[] = [];
  return {
    mailer: {
      async send({to, subject, text, attachments = []}) {
        const letter = [
          `To: ${to.join(', ')}`,
          `Subject: ${subject}`,
          ...attachments.map(file => `Attached: ${file.filename}`),
          '',
          text,
        ].join('\n');
        letters = [letter, ...letters].slice(0, KEPT);
        console.log(`\n${letter}`);
      },
    },
    page: (_request, response) => {
      response
        .type('text')
        .send(letters.join(`\n${'─'.repeat(60)}\n\n`) || 'No mail yet.');
    },
  };
};

import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

// Under the 10 s for which a phone waits for its PIN code to be sent.
const TIMEOUT_MS = 8000;

/** `url` is `smtp://user:password@host:587`, or `smtps://` for implicit TLS. */
export const createSmtpMailer = (url: string, from: string): Mailer => {
  const address = new URL(url);
  const isLocal = ['localhost', '127.0.0.1', '[::1]'].includes(
    address.hostname,
  );
  // Given a URL, nodemailer reads its other options from the query.
  const options = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS * 2,
    requireTLS: address.password !== '' && !isLocal,
  };
  for (const [name, value] of Object.entries(options)) {
    if (!address.searchParams.has(name)) {
      address.searchParams.set(name, String(value));
    }
  }
  const transport = createTransport(address.href, {from});
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
};

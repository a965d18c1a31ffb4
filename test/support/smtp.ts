import {simpleParser} from 'mailparser';
import type {ParsedMail} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';

const LOGIN = {username: 'depot@example.com', password: 'p@ss/word'};

/** A real SMTP listener on a free port, which asks for a password. */
export const startSmtp = async () => {
  const received: {recipients: string[]; mail: ParsedMail}[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({username, password}, _session, done) =>
      username === LOGIN.username && password === LOGIN.password
        ? done(null, {user: username})
        : done(new Error('Wrong password')),
    async onData(stream, {envelope}, done) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      received.push({recipients, mail: await simpleParser(stream)});
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtp.server.address() as AddressInfo;
  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  return {
    url: `smtp://${login}@127.0.0.1:${port}`,
    received,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
};

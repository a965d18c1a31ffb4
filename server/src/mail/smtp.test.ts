import {
  forgotPassword,
  inviteAdmin,
  listAdmins,
  readInvitation,
} from '@farestub/core/api/account';
import {startServer} from '../../../test/support/server';
import {
  outcomeOf,
  serverForSuite,
  tokenIn,
} from '../../../test/support/serverSuite';
import {startSmtp} from '../../../test/support/smtp';
import {createLogger} from '../logger';
import {createSmtpMailer} from './smtp';

const FROM = 'Farestub <tickets@example.com>';
const INVITE = {body: {email: 'new@example.com'}};

const unmailed = serverForSuite({mailer: null, logger: createLogger('silent')});
let smtp, server;

beforeEach(async () => {
  smtp = await startSmtp();
  server = null;
});
afterEach(() => Promise.all([smtp.stop(), server?.stop()]));

const mailThrough = async url => {
  const {databaseUrl, deps} = unmailed;
  server = await startServer({
    databaseUrl,
    logger: deps.logger,
    mailer: createSmtpMailer(url, FROM),
  });
};

it("delivers a working link, and keeps users' text as text", async () => {
  await mailThrough(smtp.url);
  const name = '<b>Parañaque</b>\r\nBcc: thief@example.com';
  const {adminToken} = await server.createOperator({name});
  await server.call(inviteAdmin, INVITE, adminToken);

  const [{recipients, mail}] = smtp.received;
  expect(recipients).toEqual(['new@example.com']);
  expect(mail.from.value[0].address).toBe('tickets@example.com');
  expect(mail.subject).toContain('<b>Parañaque</b>');
  expect([mail.html, mail.bcc]).toEqual([false, undefined]);
  expect(
    await server.call(readInvitation, {body: {token: tokenIn(mail.text)}}),
  ).toEqual({
    email: 'new@example.com',
    operatorName: name,
  });
});

it('carries attachments', async () => {
  const file = {
    filename: 'qr.png',
    contentType: 'image/png',
    content: Buffer.of(0, 255, 7),
  };
  await createSmtpMailer(smtp.url, FROM).send({
    to: ['a@example.com'],
    subject: 'QR',
    text: 'Hi',
    attachments: [file],
  });
  expect(smtp.received[0].mail.attachments).toMatchObject([file]);
});

it('says so when the mail server refuses, and lists no invitation', async () => {
  await mailThrough(Object.assign(new URL(smtp.url), {password: 'wrong'}).href);
  const {adminToken} = await server.createOperator();
  expect(await outcomeOf(server.call(inviteAdmin, INVITE, adminToken))).toBe(
    '503 mailUnavailable',
  );
  expect((await server.call(listAdmins, {}, adminToken)).invitations).toEqual(
    [],
  );
});

it('names the setting when no mail server is set', async () => {
  await expect(unmailed.call(forgotPassword, INVITE)).rejects.toThrow(
    'SMTP_URL',
  );
});

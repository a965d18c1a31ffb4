import type {Mail} from './mailer';

const paragraphs = (...lines: string[]): string => `${lines.join('\n\n')}\n`;

export const invitationMail = (
  email: string,
  about: {operatorName: string; link: string; lifeDays: number},
): Mail => ({
  to: [email],
  subject: `Join ${about.operatorName} on Farestub`,
  text: paragraphs(
    `You are invited to manage ${about.operatorName} on Farestub. Open this link to choose your password:`,
    about.link,
    `The link works once, within ${about.lifeDays} days. If you did not expect it, ignore this message.`,
  ),
});

export const passwordResetMail = (
  email: string,
  about: {link: string; lifeMinutes: number},
): Mail => ({
  to: [email],
  subject: 'Reset your Farestub password',
  text: paragraphs(
    'Open this link to choose a new password:',
    about.link,
    `The link works once, within ${about.lifeMinutes} minutes. If you did not ask for it, ignore this message and your password stays as it is.`,
  ),
});

export const pinCodeMail = (
  emails: string[],
  about: {
    code: string;
    deviceId: string;
    model: string;
    staffName: string;
    lifeMinutes: number;
  },
): Mail => ({
  to: emails,
  subject: `Farestub PIN code for phone ${about.deviceId}`,
  text: paragraphs(
    `Code: ${about.code}`,
    `Someone asks to set the administrator PIN on phone ${about.deviceId} (${about.model}), where ${about.staffName} last signed in.`,
    `The PIN allows voiding tickets and changing fares, so type the code yourself or give it only to a supervisor. It works once, on that phone, within ${about.lifeMinutes} minutes.`,
  ),
});

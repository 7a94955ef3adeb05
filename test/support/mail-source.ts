import MailComposer from 'nodemailer/lib/mail-composer';

export const DANA = 'Dana Reyes <dana@northwind.example>';

/** `fields` are nodemailer's message options. */
export function buildMailSource(fields) {
  const defaults = {
    from: DANA,
    to: 'maya@larkspur.example',
    subject: 'Depot rollout',
    text: 'Hello',
    newline: 'windows',
  };
  return new MailComposer({ ...defaults, ...fields }).compile().build();
}

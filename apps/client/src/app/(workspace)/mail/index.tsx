import { getMailComponent } from '#features/mail/lazy.ts';

export default getMailComponent('MailIndex');

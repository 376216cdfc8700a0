import type { Language } from '@stammweg/domain';
import { composeMail } from '../mail/compose-mail';
import type { MailMessage } from '../mail/mail-service';
import type { Account } from './account-repository';
import type { CodePurpose } from './sign-in-code-repository';

export const CODE_LIFETIMES = { invitation: { days: 7 }, reset: { minutes: 30 } };
const { invitation, reset } = CODE_LIFETIMES;

interface CodeMailTexts {
  subject: string;
  instruction: string;
  validity: string;
}

const TEXTS: Record<Language, Record<CodePurpose, CodeMailTexts>> = {
  en: {
    invitation: {
      subject: 'Your invitation to Stammweg',
      instruction:
        'You have been invited to Stammweg. Open the app, tap “I have a code”, and enter your e-mail address, a password of your choice and this code:',
      validity: `The code works once and is valid for ${invitation.days} days.`,
    },
    reset: {
      subject: 'Your code for a new Stammweg password',
      instruction: 'Enter this code in the app to choose a new password:',
      validity: `The code works once and is valid for ${reset.minutes} minutes. If you did not ask for it, ignore this e-mail: your password stays as it is.`,
    },
  },
  de: {
    invitation: {
      subject: 'Ihre Einladung zu Stammweg',
      instruction:
        'Sie wurden zu Stammweg eingeladen. Öffnen Sie die App, tippen Sie auf „Ich habe einen Code“ und geben Sie Ihre E-Mail-Adresse, ein Passwort Ihrer Wahl und diesen Code ein:',
      validity: `Der Code lässt sich einmal verwenden und gilt ${invitation.days} Tage.`,
    },
    reset: {
      subject: 'Ihr Code für ein neues Stammweg-Passwort',
      instruction: 'geben Sie diesen Code in der App ein, um ein neues Passwort zu wählen:',
      validity: `Der Code lässt sich einmal verwenden und gilt ${reset.minutes} Minuten. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail: Ihr Passwort bleibt unverändert.`,
    },
  },
};

export function composeCodeMail(account: Account, purpose: CodePurpose, code: string): MailMessage {
  const { subject, instruction, validity } = TEXTS[account.language][purpose];
  return composeMail(account, subject, [instruction, code, validity]);
}

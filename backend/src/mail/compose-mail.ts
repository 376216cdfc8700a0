import type { Language, User } from '@stammweg/domain';
import type { MailMessage } from './mail-service';

const GREETINGS: Record<Language, string> = { en: 'Hello', de: 'Guten Tag' };

export function composeMail(
  recipient: Pick<User, 'email' | 'name' | 'language'>,
  subject: string,
  paragraphs: string[],
): MailMessage {
  const greeting = `${GREETINGS[recipient.language]} ${recipient.name},`;
  return { to: recipient.email, subject, text: `${[greeting, ...paragraphs].join('\n\n')}\n` };
}

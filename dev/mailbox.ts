import type { Mail, Mailer } from '../src/server/services';

const MAX_STORED_MAILS = 10_000;

/** Keeps mails in memory instead of sending them. */
export class Mailbox implements Mailer {
  private readonly mails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async sendMail(mail: Mail): Promise<void> {
    this.mails.unshift(mail);
    this.mails.splice(MAX_STORED_MAILS);
    this.onMail?.(mail);
  }

  /** Newest first. Without `recipient`, lists every mail. */
  listMails(recipient?: string): Mail[] {
    return this.mails.filter((mail) => !recipient || mail.to === recipient.trim().toLowerCase());
  }
}

export function extractSignInCode(mail: Mail): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

import { CODE_LENGTH } from '@/domain/api/credentials';

const CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}`);

interface MailboxMessage {
  to: string;
  text: string;
  code: string | undefined;
}

/** Stands in for both the mail and the SMS provider. */
export interface Mailbox {
  receiveMessage(message: { to: string; text: string }): Promise<void>;
  /** Returns the messages sent to `address`, or all messages, newest first. */
  listMessages(address?: string): MailboxMessage[];
}

export function createMailbox(printLine: (line: string) => void): Mailbox {
  const messages: MailboxMessage[] = [];
  return {
    async receiveMessage({ to, text }) {
      messages.unshift({ to, text, code: text.match(CODE_PATTERN)?.[0] });
      printLine(`[mailbox] To ${to}: ${text}`);
    },
    listMessages: (address) => messages.filter(({ to }) => address === undefined || to === address),
  };
}

import { openURL } from 'expo-linking';
import { composeAsync } from 'expo-mail-composer';

import type { MailComposer, MailDraft } from '../device';

function createMailtoUrl({ recipient, subject, body }: MailDraft): string {
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export const mailComposer: MailComposer = {
  async composeMail(draft) {
    const { recipient, subject, body } = draft;
    try {
      // The iOS composer rejects without an Apple Mail account. A link reaches other mail apps.
      await composeAsync({ recipients: [recipient], subject, body }).catch(() =>
        openURL(createMailtoUrl(draft)),
      );
      return 'opened';
    } catch {
      return 'unavailable';
    }
  },
};

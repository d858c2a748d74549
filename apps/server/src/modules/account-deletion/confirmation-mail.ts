import type {Services} from '../../dependencies.ts';
import type {MailMessage} from '../../providers/provider-types.ts';

/** The message has both languages, because the server does not store the user's. */
export function buildConfirmationMail(recipient: string, operator: Services['operator']): MailMessage {
  return {
    recipient,
    subject: '你的看房筆記帳號已刪除 / Your Viewing Notes account is deleted',
    text: [
      '你的看房筆記帳號已刪除，筆記、照片、讚、留言和收藏都已清除。寄出這封信後，我們也會清除你的電子郵件地址。再次登入會建立一個全新的帳號。',
      'Your Viewing Notes account is deleted, with its notes, photos, likes, comments and saves. We erase your email address after sending this message. Signing in again creates a new, empty account.',
      `${operator.name}\n${operator.email}`,
    ].join('\n\n'),
  };
}

import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer } from '@/types/adapters.type';

export const mailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeMail({ attachmentUri, ...draft }) {
    const { status } = await composeAsync({ ...draft, attachments: [attachmentUri] });
    if (Platform.OS === 'android') return 'opened';
    // A draft that iOS saved has not been sent.
    return status === MailComposerStatus.SENT ? 'sent' : 'cancelled';
  },
};

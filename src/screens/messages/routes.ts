import type { EventScreens } from '../../navigation/types';

export type MessagesParams = {
  Messages: undefined;
  MessageComposer:
    | {
        template?:
          | 'invitation'
          | 'reminder'
          | 'announcement'
          | 'thank_you'
          | 'content'
          | 'certificate'
          | 'survey';
      }
    | undefined;
};

export const messagesScreens: EventScreens<MessagesParams> = {};

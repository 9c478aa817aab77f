import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import type { ComposerTemplate } from './composer/composerValues';
import { MessageComposerScreen } from './composer/MessageComposerScreen';
import { MessageDetailScreen } from './MessageDetailScreen';
import { MessagesScreen } from './MessagesScreen';

export type MessagesParams = {
  Messages: undefined;
  MessageDetail: { messageId: string };
  /** `messageId` edits a message that has not started. */
  MessageComposer: { template?: ComposerTemplate; messageId?: string } | undefined;
};

export const messagesScreens: EventScreens<MessagesParams> = {
  Messages: { component: MessagesScreen, roles: OWNER_ROLES },
  MessageDetail: { component: MessageDetailScreen, roles: OWNER_ROLES },
  MessageComposer: { component: MessageComposerScreen, roles: OWNER_ROLES },
};

import type { Conversation } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from '../common';
import { SafetySheet } from '../safety/SafetySheet';
import { chatName } from './chatText';

interface ThreadSafetyProps {
  conversation: Conversation;
  profileId: string;
}

/** Report and block, also for someone who can no longer be seen: they could come back with a new profile. */
export function ThreadSafety({ conversation, profileId }: ThreadSafetyProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const name = conversation.other ? chatName(conversation) : t('chat.thisMember');
  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <IconButton icon="flag-outline" label={t('safety.title')} onPress={open} />
      <SafetySheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        target={{ profileId }}
        name={name}
        conversationId={conversation.id}
      />
    </>
  );
}

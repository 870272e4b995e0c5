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

/** Report and block. Someone who can no longer be seen can still be reported for what they wrote. */
export function ThreadSafety({ conversation, profileId }: ThreadSafetyProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isGone = conversation.other === null;
  const name = isGone ? t('chat.thisMember') : chatName(conversation);
  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={isGone ? t('safety.reportName', { name }) : t('safety.title')}
        onPress={open}
      />
      <SafetySheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        target={{ profileId }}
        name={name}
        conversationId={conversation.id}
        reportOnly={isGone}
      />
    </>
  );
}

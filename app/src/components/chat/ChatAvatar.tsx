import type { Conversation } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { Avatar, IconDisc } from '../common';

export function ChatAvatar({
  conversation: { other },
  size,
}: {
  conversation: Conversation;
  size: number;
}): ReactElement {
  if (other?.veiled !== false) return <IconDisc name="lock-closed-outline" tone="neutral" size={size} />;
  return <Avatar name={other.firstName} photoId={other.photoId} size={size} />;
}

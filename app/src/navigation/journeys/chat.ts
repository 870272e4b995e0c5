import { ChatThread } from '../../screens/chat/ChatThread';

export type ChatParams = {
  ChatThread: { conversationId: string };
};

export const chatScreens = { ChatThread };

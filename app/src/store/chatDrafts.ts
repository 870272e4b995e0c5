import { accountStore } from './deviceStore';

export const useChatDrafts = accountStore<{ drafts: Record<string, string> }>('chat-drafts', { drafts: {} });

export function useDraft(conversationId: string): string {
  return useChatDrafts(({ drafts }) => drafts[conversationId] ?? '');
}

export function saveDraft(conversationId: string, text: string): void {
  const drafts = { ...useChatDrafts.getState().drafts, [conversationId]: text };
  if (!text) delete drafts[conversationId];
  useChatDrafts.setState({ drafts });
}

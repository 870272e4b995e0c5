import { create } from 'zustand';
import type { ApiError } from '../services/api/ApiError';
import { expireSession } from './session';

const REASONS = ['adults_only', 'under_review', 'suspended'] as const;

export const useTurnedAway = create<{
  refusal: { reason: (typeof REASONS)[number]; message: string } | null;
}>(() => ({ refusal: null }));

/** Some refusals end the attempt to get in, and its token with it. They get a screen of their own. */
export function turnAwayIfFinal({ reply, message }: ApiError): void {
  const reason = REASONS.find((code) => code === reply?.code);
  if (!reason) return;
  useTurnedAway.setState({ refusal: { reason, message } });
  expireSession();
}

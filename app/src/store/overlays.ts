import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '../components/common/Icon';
import type { Tone } from '../constants/theme';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves the dialog one button. */
  cancelLabel?: string | null;
  danger?: boolean;
  icon?: IconName;
}

interface Overlays {
  dialog: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: { message: string; tone: Tone } | null;
}

export const useOverlays = create<Overlays>(() => ({ dialog: null, toast: null }));

export function dismissDialog(): void {
  useOverlays.getState().dialog?.answer(false);
}

/** Resolves to true only when the member presses the confirming button. */
export function confirm(question: Question): Promise<boolean> {
  dismissDialog();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ dialog: null });
      resolve(confirmed);
    };
    useOverlays.setState({ dialog: { ...question, answer } });
  });
}

export function toast(message: string, tone: Tone = 'success'): void {
  useOverlays.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

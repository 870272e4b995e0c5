import { accountStore } from './deviceStore';

export type JoiningStep = 'contacts' | 'links' | 'connector' | 'waiting' | 'purpose';

/** Where this device last was. Null until the member has moved, when their answers on the server decide. */
export const useJoiningStep = accountStore<{ step: JoiningStep | null }>('onboarding', { step: null });

export function goToStep(step: JoiningStep): void {
  useJoiningStep.setState({ step });
}

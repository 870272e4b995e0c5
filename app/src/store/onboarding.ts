import { accountStore } from './deviceStore';

export type JoiningStep = 'contacts' | 'links' | 'connector' | 'waiting' | 'purpose';

/** Where this device last was. Null until the member has moved, when their answers on the server decide. */
export const useJoiningStep = accountStore<{ step: JoiningStep | null }>('onboarding', { step: null });

/** True for a member who said that they are here only to connect others. */
export const usePurpose = accountStore('purpose', { onlyConnects: false });

export function goToStep(step: JoiningStep): void {
  useJoiningStep.setState({ step });
}

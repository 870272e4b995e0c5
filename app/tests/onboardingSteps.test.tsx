import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { StepHeader } from '../src/components/onboarding/StepScreen';
import { useJoiningStep } from '../src/store/onboarding';
import { renderScreen } from './support/renderApp';

test("Android's back button goes to the step before, and does not leave the app", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  renderScreen(() => <StepHeader step="connector" />);
  const isHandled = await act(async () => listen.mock.calls.some(([, onBack]) => onBack()));
  const isAndroid = Platform.OS === 'android';
  expect(isHandled).toBe(isAndroid);
  expect(useJoiningStep.getState().step === 'links').toBe(isAndroid);
});

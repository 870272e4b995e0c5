import { accountStore } from './deviceStore';

export const useChosenProfile = accountStore<{ profileId: string | null }>('active-profile', {
  profileId: null,
});

export function actFor(profileId: string): void {
  useChosenProfile.setState({ profileId });
}

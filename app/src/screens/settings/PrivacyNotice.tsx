import type { ReactElement } from 'react';
import { LegalPage } from '../../components/settings/LegalPage';

export function PrivacyNotice(): ReactElement {
  return <LegalPage name="privacyNotice" />;
}

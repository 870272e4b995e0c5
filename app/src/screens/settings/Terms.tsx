import type { ReactElement } from 'react';
import { LegalPage } from '../../components/settings/LegalPage';

export function Terms(): ReactElement {
  return <LegalPage name="terms" />;
}

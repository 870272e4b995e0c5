import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function IntroductionComposer(): ReactElement {
  return <Screen title={t('broker.introductionComposer.title')} />;
}

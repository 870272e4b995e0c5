import { api, LIMITS } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { AppText, QueryState, Screen, Section } from '../common';

function GrievanceContact({ contact }: { contact: string | null }): ReactElement {
  if (!contact) return <AppText color="secondary">{t('settings.grievances.missing')}</AppText>;
  return (
    <>
      <AppText color="secondary">{t('settings.grievances.contact')}</AppText>
      <AppText selectable variant="strong">
        {contact}
      </AppText>
    </>
  );
}

export function LegalPage({ name }: { name: 'terms' | 'privacyNotice' }): ReactElement {
  const config = useRead(api.config);
  const sections = t(`settings.${name}.sections`, { ...LIMITS, returnObjects: true });
  return (
    <Screen title={t(`settings.${name}.title`)}>
      <AppText variant="strong">{t(`settings.${name}.summary`)}</AppText>
      {sections.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="secondary">
              {paragraph}
            </AppText>
          ))}
        </Section>
      ))}
      <Section title={t('settings.grievances.title')}>
        <QueryState query={config}>
          {({ grievanceContact }) => <GrievanceContact contact={grievanceContact} />}
        </QueryState>
      </Section>
    </Screen>
  );
}

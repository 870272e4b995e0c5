import { api, type ManagedProfile } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { queueOrExplain } from '../../services/outbox';
import { AppText, RadioCards, SettingsGroup, SettingsRow, Sheet } from '../common';
import { AUDIENCE_DEGREES, audienceOf, type AudienceSetting } from './audience';

const ICONS = { visibleDegree: 'eye-outline', contactableDegree: 'mail-outline' } as const;

/** Who may see and contact a profile, with how many members each choice admits. */
export function AudienceRows({ profile }: { profile: ManagedProfile }): ReactElement {
  const reach = useRead(api.networkSummary).data?.reach;
  const [sheet, setSheet] = useState<{ setting: AudienceSetting; isOpen: boolean }>({
    setting: 'visibleDegree',
    isOpen: false,
  });
  const queued = useQueuedWrites([api.updatePrivacy]).filter(
    ({ status, input }) => status !== 'refused' && input.params.id === profile.id,
  );
  const chosen: Record<AudienceSetting, number> = Object.assign(
    {},
    profile,
    ...queued.map(({ input }) => input.body),
  );
  const describe = (setting: AudienceSetting, degree: number): ReturnType<typeof audienceOf> =>
    audienceOf(setting, degree, reach, setting === 'visibleDegree' ? degree : chosen.visibleDegree);

  const { setting } = sheet;
  const title = t(`privacy.audience.${setting}.title`);
  const close = (): void => setSheet({ setting, isOpen: false });
  const choose = (degree: number): void => {
    const input = { params: { id: profile.id }, body: { [setting]: degree } };
    void queueOrExplain(api.updatePrivacy, input, { label: `${title} · ${describe(setting, degree).label}` });
    close();
  };

  return (
    <>
      <SettingsGroup title={t('privacy.privacyAndBrokers.profileGroup')}>
        {(['visibleDegree', 'contactableDegree'] as const).map((row) => (
          <SettingsRow
            key={row}
            icon={ICONS[row]}
            title={t(`privacy.audience.${row}.title`)}
            caption={describe(row, chosen[row]).summary}
            onPress={() => setSheet({ setting: row, isOpen: true })}
          />
        ))}
      </SettingsGroup>
      <Sheet visible={sheet.isOpen} onClose={close} title={title}>
        <AppText variant="small" color="secondary">
          {t(`privacy.audience.${setting}.explanation`)}
        </AppText>
        <RadioCards
          label={title}
          hideLabel
          options={AUDIENCE_DEGREES.map((degree) => describe(setting, degree))}
          value={chosen[setting]}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}

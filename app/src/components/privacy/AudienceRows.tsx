import { api, type Degree, type ManagedProfile, type RouteReply } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { queueSetting } from '../../services/queueSetting';
import { AppText, RadioCards, SettingsGroup, SettingsRow, Sheet } from '../common';

type Setting = 'visibleDegree' | 'contactableDegree';
type Reach = RouteReply<typeof api.networkSummary>['reach'];

const ICONS = { visibleDegree: 'eye-outline', contactableDegree: 'mail-outline' } as const;
const CHOICES = [3, 2, 1, 0];

function labelOf(setting: Setting, degree: number): string {
  return degree === 0
    ? t(`privacy.audience.${setting}.nobody`)
    : t(`privacy.audience.degree.${degree as Degree}`);
}

/** `visible` caps the count, since contact needs sight too. */
function admitted(reach: Reach | undefined, degree: number, visible: number): string | undefined {
  if (!reach || degree === 0) return undefined;
  const rings = [reach.first, reach.second, reach.third].slice(0, Math.min(degree, visible));
  const members = t('privacy.audience.members', { count: rings.reduce((sum, ring) => sum + ring, 0) });
  return degree > visible ? t('privacy.audience.limited', { members }) : members;
}

const joined = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** Who may see and contact a profile, with how many members each choice admits. */
export function AudienceRows({ profile }: { profile: ManagedProfile }): ReactElement {
  const reach = useRead(api.networkSummary).data?.reach;
  const [sheet, setSheet] = useState<{ setting: Setting; isOpen: boolean }>({
    setting: 'visibleDegree',
    isOpen: false,
  });
  const queued = useQueuedWrites([api.updatePrivacy]).filter(
    ({ status, input }) => status !== 'refused' && input.params.id === profile.id,
  );
  const chosen: Record<Setting, number> = Object.assign(
    {},
    profile,
    ...queued.map(({ input }) => input.body),
  );
  const count = (setting: Setting, degree: number): string | undefined =>
    admitted(reach, degree, setting === 'visibleDegree' ? degree : chosen.visibleDegree);

  const { setting } = sheet;
  const title = t(`privacy.audience.${setting}.title`);
  const close = (): void => setSheet({ setting, isOpen: false });
  const choose = (degree: number): void => {
    const input = { params: { id: profile.id }, body: { [setting]: degree } };
    queueSetting(api.updatePrivacy, input, { label: joined(title, labelOf(setting, degree)) });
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
            caption={joined(labelOf(row, chosen[row]), count(row, chosen[row]))}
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
          options={CHOICES.map((degree) => ({
            value: degree,
            label: labelOf(setting, degree),
            caption:
              degree === 0
                ? t(`privacy.audience.${setting}.nobodyCaption`)
                : joined(t(`privacy.audience.who.${degree as Degree}`), count(setting, degree)),
          }))}
          value={chosen[setting]}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}

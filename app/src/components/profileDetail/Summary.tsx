import { LIMITS, type ProfileDetail } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText, Chip, Notice, Row, Stack } from '../common';
import { StandingChip } from '../profiles/StandingChip';

export function Summary({ profile }: { profile: ProfileDetail }): ReactElement {
  const { displayName: name, age, introducedBy, standing } = profile;
  const marriageAge = { age: LIMITS.maleMarriageAge };
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <AppText role="heading" aria-level={2} variant="title">
          {t('profiles.nameAndAge', { name, age })}
        </AppText>
        <AppText color="secondary">{[profile.city, profile.occupation].filter(Boolean).join(' · ')}</AppText>
      </Stack>
      <Row wrap gap="sm">
        {introducedBy && (
          <Chip icon="ribbon-outline" label={t('approaches.introducedBy', { name: introducedBy.name })} />
        )}
        {profile.managedBy && (
          <Chip tone="neutral" icon="home-outline" label={t('profiles.managedByFamily')} />
        )}
        {standing && <StandingChip status={standing.status} />}
      </Row>
      {profile.belowMarriageAge && (
        <Notice
          tone="warning"
          title={t('profiles.profileDetail.underAgeTitle', marriageAge)}
          message={t('profiles.profileDetail.underAgeMessage', marriageAge)}
        />
      )}
    </Stack>
  );
}

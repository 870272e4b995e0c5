import type { ProfileDetail } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Card, Icon, Row, Section, Stack, useIsCramped } from '../common';
import { spellHeight } from '../profiles/height';

export function Facts({ profile }: { profile: ProfileDetail }): ReactElement {
  const { maritalStatus, heightCm } = profile;
  const isCramped = useIsCramped();
  const facts = [
    ['gender', 'person-outline', t(`profiles.gender.${profile.gender}`)],
    ['maritalStatus', 'heart-outline', maritalStatus && t(`profiles.maritalStatus.${maritalStatus}`)],
    ['height', 'resize-outline', heightCm && spellHeight(heightCm)],
    ['city', 'location-outline', profile.city],
    ['religion', 'flower-outline', profile.religion],
    ['community', 'people-outline', profile.community],
    ['motherTongue', 'language-outline', profile.motherTongue],
    ['education', 'school-outline', profile.education],
    ['occupation', 'briefcase-outline', profile.occupation],
  ] as const;
  return (
    <Section title={t('profiles.profileDetail.details')}>
      <Card style={styles.grid}>
        {facts.map(([field, icon, value]) =>
          value ? (
            <Row key={field} align="flex-start" gap="sm" style={[styles.fact, isCramped && styles.wholeLine]}>
              <Icon name={icon} color="peach" />
              <Stack grow gap="none">
                <AppText variant="caption" color="muted">
                  {t(`profiles.field.${field}`)}
                </AppText>
                <AppText>{value}</AppText>
              </Stack>
            </Row>
          ) : null,
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  fact: { flexGrow: 1, flexBasis: 140 },
  wholeLine: { flexBasis: '100%' },
});

import type { ClaimRow } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { useClaims, useRequestsToRepresent } from '../../hooks/useWaitingConsent';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Button, Card, Icon, PersonRow, Stack } from '../common';

const FEW = 2;

/** What a claim asks of the member, under the other person's name. */
export function describeClaim({ stage, displayName }: ClaimRow): string {
  return t(`representation.waiting.${stage}`, { name: displayName });
}

/** Claims and requests to represent that wait for an answer: the first few, unless `all`. */
export function WaitingConsent({ all }: { all?: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const waiting = [
    ...useClaims().items.map((claim) => ({
      key: claim.profileId,
      name: claim.person.name,
      about: describeClaim(claim),
      review: () => navigation.navigate('ClaimReview', { profileId: claim.profileId }),
    })),
    ...useRequestsToRepresent().items.map(({ id, delegate, role }) => ({
      key: id,
      name: delegate.name,
      about: t(`representation.role.${role}.asks`),
      review: () => navigation.navigate('RepresentationReview', { requestId: id }),
    })),
  ];
  if (waiting.length === 0) return null;
  const shown = all ? waiting : waiting.slice(0, FEW);
  return (
    <Stack gap="sm">
      {shown.map(({ key, name, about, review }) => (
        <Card key={key} onPress={review} style={styles.card}>
          <PersonRow name={name} trailing={<Icon name="chevron-forward" color="peach" />}>
            <AppText variant="small" color="peach">
              {about}
            </AppText>
          </PersonRow>
        </Card>
      ))}
      {shown.length < waiting.length && (
        <Button
          variant="quiet"
          compact
          label={t('representation.waiting.more', { count: waiting.length - shown.length })}
          onPress={() => navigation.navigate('Requests')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.peachHairline, backgroundColor: tones.peach.tint },
});

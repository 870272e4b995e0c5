import type { ClaimRow } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { AppText, Button, Notice, RadioCards, Screen, Stack } from '../../components/common';
import { isOwnProfile } from '../../components/profiles/profileRole';
import { MadeProfile, MadeProfileRow } from '../../components/representation/MadeProfile';
import { Asker, NoLongerWaiting } from '../../components/representation/ReviewParts';
import { describeClaim } from '../../components/representation/WaitingConsent';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useClaimAnswers, type ClaimAnswers } from '../../hooks/useClaimAnswers';
import { useClaims } from '../../hooks/useWaitingConsent';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

interface ReviewProps {
  claim: ClaimRow;
  answers: ClaimAnswers;
}

function CreatorChoice({
  claim,
  ...choice
}: {
  claim: ClaimRow;
  value: boolean | undefined;
  onChange: (keeps: boolean) => void;
}): ReactElement {
  const { person, creatorRole } = claim;
  return (
    <RadioCards
      {...choice}
      label={t('representation.claim.keepQuestion', { name: person.name })}
      options={[
        {
          value: true,
          label: t(`representation.claim.keep.${creatorRole}`),
          caption: t(`representation.role.${creatorRole}.summary`),
        },
        {
          value: false,
          label: t('representation.claim.alone'),
          caption: t('representation.claim.aloneCaption'),
        },
      ]}
    />
  );
}

function OwnProfileInTheWay(): ReactElement | null {
  const navigation = useAppNavigation();
  const own = useActiveProfile().query.data?.items.find(isOwnProfile);
  if (!own) return null;
  return (
    <Notice
      tone="warning"
      message={t('representation.claim.hasOwn')}
      action={{
        label: t('settings.more.editOwnProfile'),
        onPress: () => navigation.navigate('ProfileEditor', { profileId: own.id }),
      }}
    />
  );
}

function SubjectReview({ claim, answers }: ReviewProps): ReactElement {
  const { person, stage, displayName: profile } = claim;
  const { name } = person;
  const [keepsCreator, setKeepsCreator] = useState<boolean>();
  const [hasTried, setTried] = useState(false);
  const [isReading, setReading] = useState(false);
  if (isReading) return <MadeProfile profileId={claim.profileId} onBack={() => setReading(false)} />;

  const isOffered = stage === 'offered';
  const unanswered = hasTried && keepsCreator === undefined ? t('representation.claim.keepError') : undefined;
  return (
    <Screen
      title={t('representation.claim.title')}
      footer={
        isOffered && (
          <>
            <Notice tone="error" message={unanswered ?? answers.refusal} />
            <Button
              label={t('representation.claim.claim')}
              loading={answers.isPending}
              onPress={() =>
                keepsCreator === undefined ? setTried(true) : answers.claim(claim, keepsCreator)
              }
            />
          </>
        )
      }
    >
      <Asker person={person} about={describeClaim(claim)} hasCard />
      {profile ? (
        <Stack>
          <MadeProfileRow profileId={claim.profileId} name={profile} onOpen={() => setReading(true)} />
          <AppText>{t('representation.claim.hidden')}</AppText>
        </Stack>
      ) : (
        <Notice
          tone="warning"
          title={t('representation.claim.mismatchTitle')}
          message={t(`representation.claim.${isOffered ? 'mismatch' : 'sent'}`, { name })}
        />
      )}
      {isOffered && (
        <>
          <OwnProfileInTheWay />
          <AppText variant="small" color="secondary">
            {t('representation.claim.effect')}
          </AppText>
          <CreatorChoice claim={claim} value={keepsCreator} onChange={setKeepsCreator} />
        </>
      )}
      <Button
        variant="danger"
        compact
        label={t('representation.claim.removeInstead')}
        onPress={answers.remove}
      />
    </Screen>
  );
}

function CreatorReview({ claim, answers }: ReviewProps): ReactElement {
  const { person, displayName: profile } = claim;
  return (
    <Screen
      title={t('representation.confirmation.title')}
      footer={
        <>
          <Button
            label={t('representation.confirmation.confirm')}
            disabled={answers.isPending}
            onPress={() => answers.handOver(claim)}
          />
          <Button
            variant="secondary"
            compact
            label={t('representation.confirmation.refuse')}
            disabled={answers.isPending}
            onPress={() => answers.refuse(claim)}
          />
        </>
      }
    >
      <Asker person={person} about={describeClaim(claim)} hasCard={false} />
      <Notice
        tone="warning"
        title={t('representation.claim.mismatchTitle')}
        message={t('representation.confirmation.mismatch', { name: person.name, profile })}
      />
      <AppText color="secondary">{t('representation.confirmation.effect')}</AppText>
    </Screen>
  );
}

export function ClaimReview({ route }: ScreenProps<'ClaimReview'>): ReactElement {
  const claims = useClaims();
  const answers = useClaimAnswers(route.params.profileId);
  const claim = claims.items.find(({ profileId }) => profileId === route.params.profileId);
  if (!claim)
    return (
      <NoLongerWaiting
        title={t('representation.requests.title')}
        query={claims}
        isAnswering={answers.isPending}
      />
    );
  const Review = claim.stage === 'toConfirm' ? CreatorReview : SubjectReview;
  return <Review claim={claim} answers={answers} />;
}

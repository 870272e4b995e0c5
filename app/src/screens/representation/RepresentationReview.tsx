import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { moveStyles } from '../../components/approaches/MoveButtons';
import { AppText, Button, Notice, QueryState, RadioCards, Row, Screen } from '../../components/common';
import { describeRole } from '../../components/profiles/profileRole';
import { Asker, NoLongerWaiting, RolePowers } from '../../components/representation/ReviewParts';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRequestsToRepresent } from '../../hooks/useWaitingConsent';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { toast } from '../../store/overlays';

export function RepresentationReview({
  route,
  navigation,
}: ScreenProps<'RepresentationReview'>): ReactElement {
  const params = { id: route.params.requestId };
  const requests = useRequestsToRepresent();
  const profiles = useActiveProfile().query;
  const approval = useWrite(api.approveRepresentation);
  const refusal = useWrite(api.declineRepresentation);
  const [chosenId, choose] = useState<string>();
  const [choiceError, setChoiceError] = useState<string>();

  const title = t('representation.approval.title');
  const request = requests.items.find(({ id }) => id === params.id);
  if (!request)
    return (
      <NoLongerWaiting title={title} query={requests} isAnswering={approval.isPending || refusal.isPending} />
    );

  const { delegate, role } = request;
  const held = profiles.data?.items.filter((profile) => profile.role === 'holder') ?? [];
  const profileId = held.length === 1 ? held[0]?.id : chosenId;
  const leaveIfSent = ({ status }: { status: string }, message: string): void => {
    if (status !== 'sent') return;
    toast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
  const approve = async (): Promise<void> => {
    if (!profileId) return setChoiceError(t('representation.approval.chooseError'));
    const answer = await approval.run({ params, body: { profileId } });
    leaveIfSent(answer, t('representation.approval.approved', { name: delegate.name }));
  };
  const decline = async (): Promise<void> =>
    leaveIfSent(await refusal.run({ params }), t('representation.approval.declined'));

  return (
    <Screen
      title={title}
      footer={
        <>
          <Notice tone="error" message={profileId ? undefined : choiceError} />
          <Row wrap gap="sm">
            <Button
              variant="secondary"
              label={t('representation.approval.decline')}
              loading={refusal.isPending}
              onPress={decline}
              style={moveStyles.button}
            />
            {held.length > 0 && (
              <Button
                label={t('representation.approval.approve')}
                loading={approval.isPending}
                onPress={approve}
                style={moveStyles.button}
              />
            )}
          </Row>
        </>
      }
    >
      <Asker person={delegate} about={t(`representation.role.${role}.asks`)} hasCard />
      <RolePowers role={role} />
      <QueryState query={profiles}>
        {() =>
          held.length === 0 ? (
            <Notice
              message={t('representation.approval.noProfile')}
              action={{
                label: t('profiles.feed.createProfile'),
                onPress: () => navigation.navigate('ProfileEditor'),
              }}
            />
          ) : (
            <RadioCards
              label={t('representation.approval.whichProfile')}
              options={held.map((profile) => ({
                value: profile.id,
                label: profile.displayName,
                caption: describeRole(profile),
              }))}
              value={profileId}
              onChange={choose}
            />
          )
        }
      </QueryState>
      <AppText variant="small" color="muted">
        {t('representation.approval.reversible')}
      </AppText>
    </Screen>
  );
}

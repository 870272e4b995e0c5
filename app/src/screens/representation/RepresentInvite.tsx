import { api, type DelegateRole } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { AppText, Button, EmptyState, Notice, RadioCards, Screen } from '../../components/common';
import { NumberChooser, type ChosenNumber } from '../../components/contacts/NumberChooser';
import { spacedNumber } from '../../components/contacts/spacedNumber';
import { useRead } from '../../hooks/useRead';
import { useQueuedWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ApiError } from '../../services/api/ApiError';
import { hashNumber } from '../../services/contacts/hashing';
import { useShareInvite } from '../../services/sharing';

interface Asked {
  name: string;
  status: 'sent' | 'queued';
}

/** The same for a member's number as for anyone else's. */
function RequestOutcome({ name, status }: Asked): ReactElement {
  const navigation = useAppNavigation();
  const shareInvite = useShareInvite();
  return (
    <Screen title={t('representation.invite.title')}>
      <EmptyState
        icon={status === 'sent' ? 'checkmark' : 'cloud-offline-outline'}
        tone={status === 'sent' ? 'success' : 'warning'}
        title={t(`representation.invite.${status}Title`, { name })}
        message={t('representation.invite.outcome')}
        action={{ label: t('representation.invite.share'), onPress: shareInvite }}
        secondaryAction={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function RepresentInvite({ route, navigation }: ScreenProps<'RepresentInvite'>): ReactElement {
  const me = useRead(api.me).data;
  const request = useQueuedWrite(api.requestRepresentation, { inlineError: true });
  const [number, setNumber] = useState<ChosenNumber | null>(null);
  const [numberError, setNumberError] = useState<string>();
  const [chosenRole, setRole] = useState<DelegateRole>(route.params?.role ?? 'helper');
  const [asked, setAsked] = useState<Asked>();
  if (asked) return <RequestOutcome {...asked} />;

  const roles: DelegateRole[] = me?.brokerMode ? ['helper', 'broker'] : ['helper'];
  const role = roles.includes(chosenRole) ? chosenRole : 'helper';
  const send = async (): Promise<void> => {
    if (!number) return setNumberError(t('representation.invite.numberError'));
    if (number.phone === me?.phone) return setNumberError(t('common.phone.own'));
    const name = number.name || spacedNumber(number.phone);
    try {
      const body = { phoneHash: await hashNumber(number.phone), role };
      const label = t('representation.invite.label', { name });
      const { status } = await request.run({ body }, { label, savedName: name });
      if (status === 'sent' || status === 'queued') setAsked({ name, status });
    } catch (error) {
      setNumberError(ApiError.from(error).message);
    }
  };

  return (
    <Screen
      title={t('representation.invite.title')}
      footer={
        <>
          <Notice tone="error" message={request.error?.message} />
          <Button label={t('representation.invite.send')} loading={request.isPending} onPress={send} />
        </>
      }
    >
      <AppText color="secondary">{t('representation.invite.explainer')}</AppText>
      <NumberChooser
        label={t('common.phone.theirs')}
        value={number}
        error={numberError}
        onChange={(chosen) => {
          setNumber(chosen);
          setNumberError(undefined);
        }}
      />
      <RadioCards
        label={t('representation.invite.role')}
        hint={me?.brokerMode ? undefined : t('representation.invite.brokerModeHint')}
        options={roles.map((value) => ({
          value,
          label: t(`representation.role.${value}.name`),
          caption: t(`representation.role.${value}.summary`),
        }))}
        value={role}
        onChange={setRole}
      />
      <Button
        variant="quiet"
        label={t('representation.invite.createInstead')}
        onPress={() =>
          navigation.navigate('ProfileEditor', { relation: role === 'broker' ? 'friend' : 'relative' })
        }
      />
    </Screen>
  );
}

import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { ApproachActions } from '../../components/approaches/ApproachActions';
import { Allowance, NoteField, RecipientCard, VouchTick } from '../../components/approaches/SendingParts';
import { WithRecipient, type RecipientProps } from '../../components/approaches/WithRecipient';
import { Button, Notice, Screen } from '../../components/common';
import { isOwnProfile } from '../../components/profiles/profileRole';
import { useNotedWrite } from '../../hooks/useNotedWrite';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

function CrossedInterest({ detail, name, header }: RecipientProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen {...header} footer={<ApproachActions detail={detail} name={name} />}>
      <RecipientCard detail={detail} />
      <Notice
        icon="heart"
        title={t('approaches.sendInterest.crossedTitle', { name })}
        message={t('approaches.sendInterest.crossed')}
        action={{
          label: t('approaches.sendInterest.crossedAction'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Interests', params: { tab: 'received' } }),
        }}
      />
    </Screen>
  );
}

function InterestForm(props: RecipientProps): ReactElement {
  const { sender, detail, name, header } = props;
  const navigation = useAppNavigation();
  const [vouched, setVouched] = useState(false);
  const { note, send, isSending, refusal } = useNotedWrite(api.sendInterest, `${sender.id} ${detail.id}`);

  const status = detail.standing?.status;
  if (status === 'received') return <CrossedInterest {...props} />;
  if (status === 'connected' || status === 'introduced') {
    return (
      <Screen {...header} footer={<ApproachActions detail={detail} name={name} />}>
        <RecipientCard detail={detail} />
      </Screen>
    );
  }

  const sendAndLeave = async (): Promise<void> => {
    const isOnItsWay = await send(
      (text) => ({ body: { fromProfileId: sender.id, toProfileId: detail.id, note: text, vouched } }),
      {
        label: t('approaches.sendInterest.label', { name }),
        done: t('approaches.sendInterest.done', { name }),
      },
    );
    if (isOnItsWay && navigation.isFocused()) navigation.goBack();
  };
  const hint = isOwnProfile(sender) ? 'hintOwn' : 'hint';
  return (
    <Screen
      {...header}
      footer={
        <>
          <Notice tone="error" message={refusal?.message} />
          <Button
            label={t('approaches.actions.send')}
            disabled={sender.actsAsBroker && !vouched}
            loading={isSending}
            onPress={sendAndLeave}
          />
        </>
      }
    >
      <RecipientCard detail={detail} />
      <Allowance profileId={sender.id} kind="interest" />
      <NoteField
        {...note}
        placeholder={t('approaches.sendInterest.placeholder')}
        hint={t(`approaches.sendInterest.${hint}`, { name, sender: sender.displayName })}
      />
      {sender.actsAsBroker && <VouchTick checked={vouched} onChange={setVouched} />}
    </Screen>
  );
}

export function SendInterest({ route }: ScreenProps<'SendInterest'>): ReactElement {
  return <WithRecipient {...route.params} title={t('approaches.sendInterest.title')} form={InterestForm} />;
}

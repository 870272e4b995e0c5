import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useNotedWrite } from '../../hooks/useNotedWrite';
import type { Party } from '../../hooks/useParty';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useShareInvite } from '../../services/sharing';
import { Allowance, NoteField, VouchTick } from '../approaches/SendingParts';
import { Button, Card, IconButton, Notice, PersonRow, Screen } from '../common';
import { PairLink, useOpenAsBroker } from './PairSide';

function ChosenParty({ party, onChange }: { party: Party; onChange: () => void }): ReactElement {
  const open = useOpenAsBroker();
  const { profileId, firstName, fullName: name = firstName, age, city, photoId } = party;
  return (
    <PersonRow
      name={name}
      title={t('profiles.nameAndAge', { name, age })}
      photoId={photoId}
      caption={city}
      onPress={() => open(profileId)}
      trailing={
        <IconButton
          plain
          tone="teal"
          icon="swap-horizontal"
          label={t('broker.composer.changeName', { name: firstName })}
          onPress={onChange}
        />
      }
    />
  );
}

interface VouchStepProps {
  client: Party;
  target: Party;
  onChangeClient: () => void;
  onChangeTarget: () => void;
  onBack?: () => void;
}

export function VouchStep({
  client,
  target,
  onChangeClient,
  onChangeTarget,
  onBack,
}: VouchStepProps): ReactElement {
  const navigation = useAppNavigation();
  const shareInvite = useShareInvite();
  const [vouched, setVouched] = useState(false);
  const pair = { profileAId: client.profileId, profileBId: target.profileId };
  const { note, send, isSending, refusal } = useNotedWrite(api.introduce, Object.values(pair).join(' '));
  const names = { first: client.firstName, second: target.firstName };
  const holdsBoth = target.sameHolder || refusal?.reply?.code === 'same_holder';
  useAndroidBack(onBack);

  const introduce = async (): Promise<void> => {
    const isOnItsWay = await send((text) => ({ body: { ...pair, note: text, vouched } }), {
      label: t('broker.composer.label', names),
      done: t('broker.composer.done', names),
    });
    if (isOnItsWay && navigation.isFocused()) navigation.goBack();
  };
  const footer = holdsBoth ? (
    <Button label={t('broker.composer.sameHolder.action')} onPress={shareInvite} />
  ) : (
    <>
      <Notice tone="error" message={refusal?.message} />
      <Button label={t('broker.composer.send')} disabled={!vouched} loading={isSending} onPress={introduce} />
    </>
  );
  return (
    <Screen
      title={t('broker.composer.title')}
      subtitle={t('broker.composer.write')}
      onBack={onBack}
      footer={footer}
    >
      <Card>
        <ChosenParty party={client} onChange={onChangeClient} />
        <PairLink label={t('broker.carried.link.introduction')} />
        <ChosenParty party={target} onChange={onChangeTarget} />
      </Card>
      {holdsBoth ? (
        <Notice
          tone="warning"
          title={t('broker.composer.sameHolder.title')}
          message={t('broker.composer.sameHolder.message', names)}
        />
      ) : (
        <>
          <NoteField
            {...note}
            placeholder={t('broker.composer.placeholder')}
            hint={t('broker.composer.hint')}
          />
          <VouchTick checked={vouched} onChange={setVouched} />
          <Allowance profileId={client.profileId} kind="introduction" />
        </>
      )}
    </Screen>
  );
}

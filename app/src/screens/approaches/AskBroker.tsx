import { api, LIMITS, type ProfileBroker } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { NoteField, RecipientCard } from '../../components/approaches/SendingParts';
import { ShowMore } from '../../components/approaches/ShowMore';
import { WithRecipient, type RecipientProps } from '../../components/approaches/WithRecipient';
import { BrokerLink } from '../../components/broker/BrokerLink';
import {
  AppText,
  Button,
  EmptyState,
  Notice,
  QueryState,
  RadioCards,
  Screen,
  Stack,
} from '../../components/common';
import { useNotedWrite } from '../../hooks/useNotedWrite';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

const isEngaged = (broker: ProfileBroker): boolean => broker.represents === 'broker';

function ChosenBroker({ broker }: { broker: ProfileBroker }): ReactElement {
  const { userId, name } = broker;
  return (
    <Stack gap="xs">
      {!isEngaged(broker) && (
        <Notice
          title={t('approaches.askBroker.approvesTitle', { name })}
          message={t('approaches.askBroker.approves')}
        />
      )}
      <BrokerLink broker={{ userId, name }} icon="people" label={t('approaches.askBroker.about', { name })} />
    </Stack>
  );
}

function RequestForm({ sender, detail, name, header }: RecipientProps): ReactElement {
  const navigation = useAppNavigation();
  const isHidden = useIsHidden();
  const [chosenId, choose] = useState<string>();
  const { note, send, isSending, refusal } = useNotedWrite(api.askBroker, `${sender.id} ${detail.id}`);
  const query = usePagedRead(api.profileBrokers, {
    params: { id: sender.id },
    query: { limit: LIMITS.maxPageSize },
  });
  const askable = query.items.filter(({ canAsk, userId }) => canAsk && !isHidden(userId));
  const brokers = [...askable.filter(isEngaged), ...askable.filter((broker) => !isEngaged(broker))];
  const chosen = brokers.find(({ userId }) => userId === chosenId);

  if (brokers.length === 0 && !query.hasNextPage) {
    return (
      <Screen {...header}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t('approaches.askBroker.empty.title')}
              message={t('approaches.askBroker.empty.message')}
              action={{
                label: t('approaches.askBroker.empty.action'),
                onPress: () => navigation.navigate('Invite'),
              }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const ask = async (): Promise<void> => {
    if (!chosen) return;
    const body = { profileId: sender.id, targetProfileId: detail.id, brokerUserId: chosen.userId };
    const isOnItsWay = await send((text) => ({ body: { ...body, note: text } }), {
      label: t('approaches.askBroker.label', { broker: chosen.name, name }),
      done: t('approaches.askBroker.done', { name: chosen.name }),
    });
    if (isOnItsWay && navigation.isFocused()) navigation.goBack();
  };
  return (
    <Screen
      {...header}
      footer={
        <>
          <Notice tone="error" message={refusal?.message} />
          <Button
            label={t(`approaches.askBroker.${chosen && !isEngaged(chosen) ? 'approveAndSend' : 'send'}`)}
            disabled={!chosen}
            loading={isSending}
            onPress={ask}
          />
        </>
      }
    >
      <RecipientCard detail={detail} />
      <AppText variant="small" color="secondary">
        {t('approaches.askBroker.explainer', { name })}
      </AppText>
      <RadioCards
        label={t('approaches.askBroker.choose')}
        options={brokers.map((broker) => ({
          value: broker.userId,
          label: broker.name,
          caption: t(`approaches.askBroker.${isEngaged(broker) ? 'own' : 'network'}`),
        }))}
        value={chosenId}
        onChange={choose}
      />
      <ShowMore query={query} />
      {chosen && <ChosenBroker broker={chosen} />}
      <NoteField
        {...note}
        label={t('approaches.askBroker.noteLabel')}
        hint={t('approaches.askBroker.noteHint')}
      />
    </Screen>
  );
}

export function AskBroker({ route }: ScreenProps<'AskBroker'>): ReactElement {
  return <WithRecipient {...route.params} title={t('approaches.askBroker.title')} form={RequestForm} />;
}

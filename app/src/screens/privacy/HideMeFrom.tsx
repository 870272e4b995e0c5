import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { ShowMore } from '../../components/approaches/ShowMore';
import { AppText, Button, Notice, Screen, Section, UnsentWrites } from '../../components/common';
import { NumberChooser, type ChosenNumber } from '../../components/contacts/NumberChooser';
import { spacedNumber } from '../../components/contacts/spacedNumber';
import { BlockedPerson } from '../../components/privacy/BlockedPerson';
import { useAskBeforeLeaving } from '../../hooks/useAskBeforeLeaving';
import { useBlockedPeople } from '../../hooks/useBlockedPeople';
import { useQueuedWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';
import { hashNumber } from '../../services/contacts/hashing';
import { toast } from '../../store/overlays';

const nameOf = ({ name, phone }: ChosenNumber): string => name || spacedNumber(phone);

export function HideMeFrom(): ReactElement {
  const [chosen, setChosen] = useState<ChosenNumber | null>(null);
  const [fault, setFault] = useState<string>();
  const block = useQueuedWrite(api.block, { inlineError: true });
  const { query, people } = useBlockedPeople();
  const numbers = people.filter(({ isMember }) => !isMember);
  useAskBeforeLeaving(
    chosen &&
      !block.isPending && {
        icon: 'eye-outline',
        title: t('privacy.hideMeFrom.unfinished.title', { name: nameOf(chosen) }),
        message: t('privacy.hideMeFrom.unfinished.message'),
        confirmLabel: t('privacy.hideMeFrom.unfinished.leave'),
        cancelLabel: t('privacy.hideMeFrom.unfinished.stay'),
        danger: true,
      },
  );

  const hide = async (): Promise<void> => {
    if (!chosen) return setFault(t('privacy.hideMeFrom.numberNeeded'));
    const name = nameOf(chosen);
    const body = { phoneHash: await hashNumber(chosen.phone) };
    const result = await block.run(
      { body },
      { label: t('privacy.hideMeFrom.label', { name }), savedName: name },
    );
    if (result.status === 'refused') return setFault(result.error.message);
    if (result.status === 'ignored') return;
    toast(
      t(`privacy.hideMeFrom.${result.status}`, { name }),
      result.status === 'sent' ? 'success' : 'warning',
    );
    setChosen(null);
  };

  return (
    <Screen title={t('privacy.hideMeFrom.title')}>
      <AppText color="secondary">{t('privacy.hideMeFrom.explanation')}</AppText>
      <NumberChooser
        label={t('common.phone.theirs')}
        value={chosen}
        onChange={(number) => {
          setChosen(number);
          setFault(undefined);
        }}
        error={fault}
      />
      <Button
        icon="eye-off-outline"
        label={t('privacy.hideMeFrom.hide')}
        loading={block.isPending}
        onPress={() => hide().catch((error: unknown) => setFault(ApiError.from(error).message))}
      />
      <UnsentWrites routes={[api.block, api.unblock]} />
      {numbers.length > 0 && (
        <Section title={t('privacy.hideMeFrom.list')}>
          {numbers.map((person) => (
            <BlockedPerson key={person.id} person={person} />
          ))}
        </Section>
      )}
      <ShowMore query={query} />
      {query.isError && !query.data && (
        <Notice
          tone="warning"
          message={t('privacy.hideMeFrom.listFailed')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
    </Screen>
  );
}

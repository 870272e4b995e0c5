import { api } from '@matchmaking/contract';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Linking, type ScrollView } from 'react-native';
import { useAskBeforeLeaving } from '../../hooks/useAskBeforeLeaving';
import { useContactsImport } from '../../hooks/useContactsImport';
import { useContactsSync } from '../../hooks/useContactsSync';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { hasAddressBook } from '../../services/contacts/addressBook';
import { Button, Notice, Screen } from '../common';
import { EmptyNetwork } from '../network/EmptyNetwork';
import { ImportForm } from './ImportForm';
import { MembersFound } from './MembersFound';
import { SyncExplanation } from './SyncExplanation';
import { SyncUnderWay } from './SyncUnderWay';

interface ContactsFlowProps {
  /** The header of the screen that this fills. */
  frame: { title?: string; pinned?: ReactNode };
  finishLabel: string;
  onFinish: () => void;
}

/** From the explanation to the members found. Declining sends nothing, so a first feed stays empty. */
export function ContactsFlow({ frame, finishLabel, onFinish }: ContactsFlowProps): ReactElement {
  const hasSynced = Boolean(useRead(api.me).data?.lastSyncedAt);
  const { step, failure, start, importEntries, decline } = useContactsSync(hasSynced && !hasAddressBook);
  const form = useContactsImport(importEntries);

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    // On a small screen the message is below the fold.
    if (form.pasteFault) scroll.current?.scrollToEnd();
  }, [form.pasteFault]);

  const hasUnsentText = step.name === 'importing' && form.text.trim() !== '';
  useAskBeforeLeaving(
    hasUnsentText && {
      title: t('network.import.discard'),
      confirmLabel: t('common.outbox.discard'),
      danger: true,
    },
  );

  const screen = (body: ReactNode, footer?: ReactNode): ReactElement => (
    <Screen key={step.name} {...frame} scrollRef={scroll} footer={footer}>
      {body}
    </Screen>
  );
  const offer = (label: string, onPress: () => void): ReactElement => (
    <>
      <Notice tone="error" message={failure} />
      <Button label={label} onPress={onPress} />
      <Button
        variant="quiet"
        label={t('network.contactsSync.notNow')}
        onPress={hasSynced ? onFinish : decline}
      />
    </>
  );

  switch (step.name) {
    case 'explaining':
      return screen(
        <SyncExplanation />,
        offer(t(hasAddressBook ? 'network.contactsSync.allow' : 'network.contactsSync.add'), start),
      );
    case 'importing':
      return screen(<ImportForm {...form} />, offer(t('network.import.find'), form.submitPaste));
    case 'working':
      return screen(<SyncUnderWay {...step.progress} />);
    case 'found':
      return screen(
        <MembersFound result={step.result} isLimited={step.isLimited} onRetry={start} />,
        <Button
          variant={step.result.memberCount > 0 ? 'primary' : 'secondary'}
          label={finishLabel}
          onPress={onFinish}
        />,
      );
    case 'denied':
    case 'blocked':
      return screen(
        <>
          {step.name === 'blocked' && (
            <Notice
              tone="warning"
              title={t('network.blocked.title')}
              message={t('network.blocked.message')}
              action={{ label: t('network.blocked.open'), onPress: () => void Linking.openSettings() }}
            />
          )}
          <EmptyNetwork
            onRetry={start}
            {...(hasSynced && {
              title: t('network.empty.unchanged'),
              message: t('network.empty.unchangedHelp'),
            })}
          />
        </>,
        <Button
          variant="secondary"
          label={hasSynced ? finishLabel : t('network.contactsSync.without')}
          onPress={onFinish}
        />,
      );
  }
}

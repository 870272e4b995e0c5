import type { DelegateRole, Person } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import {
  AppText,
  Card,
  EmptyState,
  Icon,
  LoadingState,
  PersonRow,
  QueryState,
  Row,
  Screen,
  Stack,
} from '../common';
import type { ReadStatus } from '../common/States';
import { SafetyButton, useSharedSafetySheet } from '../safety/SafetyButton';

/** Whoever is asking, with the way to their card when they have one for this member. */
export function Asker({
  person,
  about,
  hasCard,
}: {
  person: Person;
  about: string;
  hasCard: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const [openSafety, safetySheet] = useSharedSafetySheet();
  const { userId, name } = person;
  return (
    <Card>
      <PersonRow
        name={name}
        highlight={about}
        caption={hasCard ? t('representation.howYouKnow') : undefined}
        onPress={hasCard ? () => navigation.navigate('BrokerCard', person) : undefined}
        trailing={<SafetyButton target={{ userId }} name={name} onOpen={openSafety} />}
      />
      {safetySheet}
    </Card>
  );
}

export function RolePowers({ role }: { role: DelegateRole }): ReactElement {
  return (
    <Card>
      {(['may', 'mayNot'] as const).map((kind) => (
        <Row key={kind} align="flex-start">
          <Icon
            name={kind === 'may' ? 'checkmark-circle' : 'close-circle'}
            tone={kind === 'may' ? 'success' : 'error'}
          />
          <Stack grow gap="xs">
            <AppText variant="label">{t(`representation.role.${kind}`)}</AppText>
            <AppText variant="small" color="secondary">
              {t(`representation.role.${role}.${kind}`)}
            </AppText>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

interface NoLongerWaitingProps {
  title: string;
  query: ReadStatus<unknown>;
  /** The member's own answer took it off the list, and the screen is about to close. */
  isAnswering: boolean;
}

export function NoLongerWaiting({ title, query, isAnswering }: NoLongerWaitingProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() =>
          isAnswering ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('representation.waiting.goneTitle')}
              message={t('representation.waiting.goneMessage')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

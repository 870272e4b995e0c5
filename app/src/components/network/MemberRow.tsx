import type { ReactElement } from 'react';
import type { NamedMember } from '../../hooks/useNetworkMembers';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Chip, IconButton, PersonRow } from '../common';

export function MemberRow({
  member,
  onOptions,
}: {
  member: NamedMember;
  onOptions: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { userId, name, knownAs, isBroker } = member;
  return (
    <PersonRow
      name={knownAs}
      avatarSize={48}
      caption={knownAs === name ? undefined : t('network.network.joinedAs', { name })}
      chip={isBroker && <Chip icon="ribbon" label={t('network.network.broker')} />}
      onPress={isBroker ? () => navigation.navigate('BrokerCard', { userId, name }) : undefined}
      trailing={
        <IconButton
          plain
          tone="neutral"
          icon="ellipsis-vertical"
          label={t('approaches.safety', { name: knownAs })}
          onPress={onOptions}
        />
      }
    />
  );
}

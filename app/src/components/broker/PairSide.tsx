import type { Counterpart } from '@matchmaking/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { nameInSentence } from '../approaches/rowStatus';
import { AppText, Icon, PersonRow, Row } from '../common';
import { counterpartName } from '../profiles/CounterpartRow';

/** Opens a profile as the broker sees it: their client may have no sight of it. */
export function useOpenAsBroker(): (profileId: string) => void {
  const navigation = useAppNavigation();
  return (profileId) => navigation.navigate('ProfileDetail', { profileId, as: null });
}

export function pairName(first: Counterpart, second: Counterpart): string {
  return t('broker.requests.pair', { first: nameInSentence(first), second: nameInSentence(second) });
}

/** One of the two people in something that a broker carries. */
export function PairSide({ side, chip }: { side: Counterpart; chip?: ReactNode }): ReactElement {
  const open = useOpenAsBroker();
  const name = counterpartName(side);
  const card = side?.veiled === false ? side : undefined;
  return (
    <PersonRow
      name={card?.firstName ?? ''}
      title={side ? t('profiles.nameAndAge', { name, age: side.age }) : name}
      photoId={card?.photoId}
      chip={chip}
      caption={[side?.city, card?.occupation].filter(Boolean).join(' · ')}
      onPress={card && (() => open(card.profileId))}
    />
  );
}

export function PairLink({ label }: { label: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon name="arrow-down" tone="teal" size={sizes.iconSmall} />
      <AppText variant="caption" tone="teal">
        {label}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({ rule: { flex: 1, height: 1, backgroundColor: colors.border } });

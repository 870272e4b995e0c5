import type { Person } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { largestScale, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Icon, Tappable, type IconName } from '../common';

interface BrokerLinkProps {
  broker: Person;
  /** A profile that they represent, for a broker whom the member knows no other way. */
  viaProfileId?: string;
  /** In place of "Vouched by …". */
  label?: string;
  icon?: IconName;
  /** It never scrolls away, so its text grows less. */
  pinned?: boolean;
}

export function BrokerLink({
  broker,
  viaProfileId,
  label = t('broker.vouchedBy', { name: broker.name }),
  icon = 'shield-checkmark',
  pinned,
}: BrokerLinkProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('BrokerCard', { ...broker, viaProfileId })}
      style={styles.link}
    >
      <Icon name={icon} tone="peach" />
      <AppText variant="label" tone="peach" maxFontSizeMultiplier={pinned ? largestScale.bar : undefined}>
        {label}
      </AppText>
      <Icon name="chevron-forward" tone="peach" size={sizes.iconSmall} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });

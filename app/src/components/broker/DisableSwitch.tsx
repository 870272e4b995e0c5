import type { MyProfile, Person } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useBrokerSwitch, type BrokerTies } from '../../hooks/useBrokerSwitch';
import { t } from '../../i18n';
import { SwitchRow } from '../common';

interface DisableSwitchProps {
  profile: MyProfile;
  broker: Person;
  ties: BrokerTies | undefined;
}

export function DisableSwitch({ profile, broker, ties }: DisableSwitchProps): ReactElement {
  const { isDisabled, isWaitingToSend, change } = useBrokerSwitch(profile, broker, ties);
  const whileEnabled = ties?.represents === 'helper' ? 'isHelping' : 'isOn';
  const state = isDisabled ? 'isOff' : whileEnabled;
  return (
    <SwitchRow
      title={t('broker.disable.switch', { name: broker.name })}
      caption={t(`broker.disable.${isWaitingToSend ? 'unsent' : state}`)}
      value={isDisabled}
      onChange={change}
    />
  );
}

import type { ReactElement } from 'react';
import { ContactsFlow } from '../../components/contacts/ContactsFlow';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

export function ContactsSync({ navigation }: ScreenProps<'ContactsSync'>): ReactElement {
  return (
    <ContactsFlow
      frame={{ title: t('network.contactsSync.title') }}
      finishLabel={t('common.done')}
      onFinish={navigation.goBack}
    />
  );
}

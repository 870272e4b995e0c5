import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, ChoiceChips, SettingsGroup, SettingsRow, Sheet } from '../common';
import { AUDIENCE_DEGREES, audienceOf } from '../privacy/audience';
import type { FormPartProps } from './FormField';

interface BeforePublishingProps extends FormPartProps {
  visible: boolean;
  onClose: () => void;
  onPublish: () => void;
}

/** The last chance to decide who sees a profile before anyone has. It comes back after "Hide me from…". */
export function BeforePublishing({ form, visible, onClose, onPublish }: BeforePublishingProps): ReactElement {
  const navigation = useAppNavigation();
  const reach = useRead(api.networkSummary).data?.reach;
  const { visibleDegree } = form.values;
  return (
    <Sheet visible={visible} onClose={onClose} title={t('profiles.profileEditor.beforePublishing')}>
      <ChoiceChips
        label={t('privacy.audience.visibleDegree.title')}
        hint={audienceOf('visibleDegree', visibleDegree, reach).caption}
        options={AUDIENCE_DEGREES.map((degree) => audienceOf('visibleDegree', degree, reach))}
        value={visibleDegree}
        onChange={form.set('visibleDegree')}
      />
      <SettingsGroup>
        <SettingsRow
          icon="eye-off-outline"
          title={t('privacy.hideMeFrom.title')}
          caption={t('profiles.profileEditor.hideCaption')}
          onPress={() => navigation.navigate('HideMeFrom')}
        />
      </SettingsGroup>
      <Button label={t('profiles.profileEditor.publishNow')} onPress={onPublish} />
    </Sheet>
  );
}

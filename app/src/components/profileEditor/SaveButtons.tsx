import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Button, Notice, Row, SettingsGroup, SettingsRow, Sheet } from '../common';
import type { FormPartProps } from './FormField';
import type { ProfileSaving } from './useProfileSaving';

const SHARED_WIDTH = { flexGrow: 1 };

export function SaveButtons({ form, save, saving, failure }: FormPartProps & ProfileSaving): ReactElement {
  const navigation = useAppNavigation();
  const [isAsking, setAsking] = useState(false);
  const { saved } = form;
  const state = saved?.state ?? 'draft';
  const offersPublishing = state === 'draft' || state === 'paused';
  // A helper's own blocks would not cover the profile.
  const asksFirst = !saved || (!saved.everPublished && saved.role === 'holder');

  const publish = (): void => {
    if (!asksFirst) void save('published');
    else if (form.check(true)) setAsking(true);
  };
  const answer = (act: () => void) => (): void => {
    setAsking(false);
    act();
  };

  return (
    <>
      <Notice tone="error" message={failure} />
      <Row wrap gap="sm">
        <Button
          variant={offersPublishing ? 'secondary' : 'primary'}
          label={t(
            state === 'draft' ? 'profiles.profileEditor.saveDraft' : 'profiles.profileEditor.saveChanges',
          )}
          loading={saving && saving.state !== 'published'}
          onPress={() => save(state === 'draft' ? 'draft' : undefined)}
          style={SHARED_WIDTH}
        />
        {offersPublishing && (
          <Button
            label={t('profiles.profileEditor.publish')}
            loading={saving?.state === 'published'}
            onPress={publish}
            style={SHARED_WIDTH}
          />
        )}
      </Row>
      <Sheet
        visible={isAsking}
        onClose={() => setAsking(false)}
        title={t('profiles.profileEditor.beforePublishing')}
      >
        <AppText color="secondary">{t('profiles.profileEditor.audience')}</AppText>
        <SettingsGroup>
          <SettingsRow
            icon="eye-off-outline"
            title={t('privacy.hideMeFrom.title')}
            caption={t('profiles.profileEditor.hideCaption')}
            onPress={answer(() => navigation.navigate('HideMeFrom'))}
          />
        </SettingsGroup>
        <Button
          label={t('profiles.profileEditor.publishNow')}
          onPress={answer(() => void save('published'))}
        />
      </Sheet>
    </>
  );
}

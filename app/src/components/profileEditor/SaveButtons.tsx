import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Button, Notice, Row } from '../common';
import { BeforePublishing } from './BeforePublishing';
import type { FormPartProps } from './FormField';
import type { ProfileSaving } from './useProfileSaving';

const SHARED_WIDTH = { flexGrow: 1 };

export function SaveButtons({ form, save, saving, failure }: FormPartProps & ProfileSaving): ReactElement {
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
      {asksFirst && (
        <BeforePublishing
          form={form}
          visible={isAsking}
          onClose={() => setAsking(false)}
          onPublish={() => {
            setAsking(false);
            void save('published');
          }}
        />
      )}
    </>
  );
}

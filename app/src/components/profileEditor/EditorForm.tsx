import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { ProgressBar, Screen, Stack, UnsentWrites } from '../common';
import { describeRole } from '../profiles/profileRole';
import { BackgroundFields } from './BackgroundFields';
import { BasicFields } from './BasicFields';
import { DraftNotice } from './DraftNotice';
import { ManageProfile } from './ManageProfile';
import { PhotoFields } from './PhotoFields';
import { SaveButtons } from './SaveButtons';
import { SubjectFields } from './SubjectFields';
import { useProfileForm, type EditorSubject } from './useProfileForm';
import { useProfileSaving } from './useProfileSaving';

export function EditorForm(subject: EditorSubject): ReactElement {
  const form = useProfileForm(subject);
  const saving = useProfileSaving(form);
  const { saved, attachScroll, attachContent } = form;
  const header = {
    title: t(saved ? 'profiles.profileEditor.editTitle' : 'profiles.profileEditor.newTitle'),
    subtitle: saved && describeRole(saved),
  };

  if (saving.uploads) {
    return (
      <Screen {...header} key="uploading">
        <Stack grow justify="center">
          <ProgressBar label={t('profiles.photos.uploading')} {...saving.uploads} />
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen {...header} scrollRef={attachScroll} footer={<SaveButtons form={form} {...saving} />}>
      <View ref={attachContent} collapsable={false} style={styles.sections}>
        <DraftNotice form={form} onRetry={() => saving.save(undefined)} />
        <SubjectFields form={form} />
        <PhotoFields form={form} />
        <BasicFields form={form} />
        <BackgroundFields form={form} />
        <UnsentWrites routes={[api.updateProfile]} />
        {saved && <ManageProfile profile={saved} onSave={saving.save} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.xxxl } });

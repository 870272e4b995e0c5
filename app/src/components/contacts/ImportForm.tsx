import type { ReactElement } from 'react';
import type { ContactsImport } from '../../hooks/useContactsImport';
import { t } from '../../i18n';
import { Field, Lead, SettingsGroup, SettingsRow, TextField } from '../common';
import { CountryChoice } from './CountryChoice';

export function ImportForm({
  text,
  setText,
  pasteFault,
  fileFault,
  chooseFile,
}: ContactsImport): ReactElement {
  return (
    <>
      <Lead title={t('network.import.heading')} message={t('network.import.lead')} />
      <Field error={fileFault}>
        <SettingsGroup>
          <SettingsRow
            icon="document-attach-outline"
            title={t('network.import.file')}
            caption={t('network.import.fileHelp')}
            onPress={chooseFile}
          />
        </SettingsGroup>
      </Field>
      <TextField
        multiline
        autoCorrect={false}
        label={t('network.import.label')}
        placeholder={t('network.import.placeholder')}
        hint={t('network.import.hint')}
        value={text}
        onChangeText={setText}
        error={pasteFault}
      />
      <CountryChoice />
    </>
  );
}

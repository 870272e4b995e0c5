import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const TYPING_PAUSE_MS = 250;

export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  const change = (next: string): void => {
    setText(next);
    search(next.trim());
  };
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      value={text}
      onChangeText={change}
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Icon name="search" color="muted" />}
      trailing={
        text !== '' && (
          <IconButton
            plain
            tone="neutral"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => change('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingRight: space.xs, borderRadius: radius.round },
});

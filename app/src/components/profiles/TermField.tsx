import { suggestTerms, type TermKind } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { t } from '../../i18n';
import { Stack, TextField } from '../common';
import { Pill, PillRow } from './Pill';

const MOST_SUGGESTIONS = 10;
const TYPING_PAUSE_MS = 150;

interface TermFieldProps {
  kind: TermKind;
  value: string;
  onChange: (value: string) => void;
  label?: string;
  placeholder?: string;
  error?: string;
}

/** Free text, with the well-known names that fit it one tap away. */
export function TermField({ kind, value, onChange, label, ...field }: TermFieldProps): ReactElement {
  const [typed] = useDebounce(value, TYPING_PAUSE_MS);
  const suggestions = suggestTerms(kind, typed).slice(0, MOST_SUGGESTIONS);
  return (
    <Stack gap="xs">
      <TextField
        {...field}
        label={label ?? t(`profiles.field.${kind}`)}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && !suggestions.includes(value) && (
        <PillRow>
          {suggestions.map((term) => (
            <Pill key={term} label={term} onPress={() => onChange(term)} />
          ))}
        </PillRow>
      )}
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../constants/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

type ChoiceValue = string | number | boolean;

interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
}

interface ChoicesProps<Value extends ChoiceValue> extends FieldProps {
  options: readonly Option<Value>[];
  /** Nothing is selected while this is null or undefined. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hideLabel?: boolean;
}

interface RadioGroupProps<Value extends ChoiceValue> extends ChoicesProps<Value> {
  look: 'chip' | 'card';
  renderOption: (option: Option<Value>, isChosen: boolean) => ReactElement;
}

function RadioGroup<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  label,
  hideLabel,
  look,
  renderOption,
  ...field
}: RadioGroupProps<Value>): ReactElement {
  return (
    <Field {...field} label={hideLabel ? undefined : label}>
      <Stack role="radiogroup" aria-label={label} gap="sm" style={look === 'chip' && styles.chips}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.choice, styles[look], isChosen && styles.chosen]}
            >
              {renderOption(option, isChosen)}
            </Tappable>
          );
        })}
      </Stack>
    </Field>
  );
}

/** One of a few short answers. */
export function ChoiceChips<Value extends ChoiceValue>(choices: ChoicesProps<Value>): ReactElement {
  return (
    <RadioGroup
      {...choices}
      look="chip"
      renderOption={({ label }, isChosen) => (
        <>
          {isChosen && <Icon name="checkmark" color="peach" size={sizes.iconSmall} />}
          <AppText variant="label" color={isChosen ? 'peach' : 'secondary'}>
            {label}
          </AppText>
        </>
      )}
    />
  );
}

/** One of a few answers that each need a sentence. */
export function RadioCards<Value extends ChoiceValue>(choices: ChoicesProps<Value>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <RadioGroup
      {...choices}
      look="card"
      renderOption={({ icon, label, caption }, isChosen) => (
        <>
          {icon && !isCramped && <IconDisc name={icon} />}
          <Stack grow gap="none">
            <AppText variant="strong">{label}</AppText>
            {caption ? (
              <AppText variant="small" color="secondary">
                {caption}
              </AppText>
            ) : null}
          </Stack>
          <Icon
            name={isChosen ? 'radio-button-on' : 'radio-button-off'}
            color={isChosen ? 'peach' : 'muted'}
            size={sizes.iconLarge}
          />
        </>
      )}
    />
  );
}

interface CheckboxProps extends FieldProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange, ...field }: CheckboxProps): ReactElement {
  return (
    <Field {...field}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={[styles.choice, styles.card, checked && styles.chosen]}
      >
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          color={checked ? 'peach' : 'muted'}
          size={sizes.iconLarge}
        />
        <AppText>{label}</AppText>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { maxWidth: '100%', gap: space.xs, borderRadius: radius.round },
  card: { gap: space.md, paddingVertical: space.md, borderRadius: radius.md },
  chosen: { borderColor: colors.peach, backgroundColor: tones.peach.tint },
});

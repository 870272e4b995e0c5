import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts, radius, sizes, space, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends Partial<FieldProps> {
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above any input, and its hint or error below. */
export function Field({ label, hint, error, counter, children }: FieldFrameProps): ReactElement {
  return (
    <Stack gap="sm">
      {label ? (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          <Stack grow>
            {error ? (
              <AppText role="alert" variant="small" tone="error">
                {error}
              </AppText>
            ) : null}
            {hint && !error ? (
              <AppText variant="small" color="muted">
                {hint}
              </AppText>
            ) : null}
          </Stack>
          {counter}
        </Row>
      ) : null}
    </Stack>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.peach },
  invalid: { borderColor: colors.error },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});

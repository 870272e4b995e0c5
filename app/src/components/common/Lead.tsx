import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';

interface LeadProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** The large question or statement that opens a step. */
export function Lead({ title, message, icon, tone }: LeadProps): ReactElement {
  return (
    <Stack gap="lg">
      {icon && <IconDisc name={icon} size={56} tone={tone} />}
      <Stack gap="sm">
        <AppText role="heading" variant="title" color="peach">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
      </Stack>
    </Stack>
  );
}

import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { useIsCramped } from './useIsCramped';

export interface StatementProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** The centred top of a dialog or an empty state. With large text the disc gives its room to the words. */
export function Statement({
  icon,
  title,
  message,
  tone,
  discSize,
}: StatementProps & { discSize: number }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Stack align="center" gap="lg">
      {!isCramped && <IconDisc name={icon} size={discSize} tone={tone} />}
      <Stack gap="sm" style={{ alignSelf: 'stretch' }}>
        <AppText role="heading" aria-level={2} variant="heading" center>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" center>
            {message}
          </AppText>
        ) : null}
      </Stack>
    </Stack>
  );
}

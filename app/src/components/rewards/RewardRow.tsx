import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { AppText, IconDisc, Row, Stack, useIsCramped, type IconName } from '../common';

interface RewardRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The lines under the title. */
  children: ReactNode;
  trailing: ReactNode;
}

/** With very large text, what trails the lines goes under them. */
export function RewardRow({ icon, tone, title, children, trailing }: RewardRowProps): ReactElement {
  const isCramped = useIsCramped();
  const lines = (
    <Stack grow={!isCramped} gap="none">
      <AppText variant="strong">{title}</AppText>
      {children}
    </Stack>
  );
  if (isCramped) {
    return (
      <Stack gap="sm">
        {lines}
        <Row>{trailing}</Row>
      </Stack>
    );
  }
  return (
    <Row>
      <IconDisc name={icon} tone={tone} />
      {lines}
      {trailing}
    </Row>
  );
}

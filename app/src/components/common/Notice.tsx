import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { useIsCramped } from './useIsCramped';

export const TONE_ICONS: Record<Tone, IconName> = {
  peach: 'information-circle',
  teal: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  /** Nothing is drawn without one, so a write's `error?.message` can be passed as it is. */
  message: string | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

export function Notice({ message, title, tone = 'teal', icon, action }: NoticeProps): ReactElement | null {
  const isCramped = useIsCramped();
  if (!message) return null;
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      {!isCramped && <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />}
      <Stack grow gap="xs" align="flex-start">
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small">{message}</AppText>
        {action && <Button {...action} variant="secondary" compact style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.lg, borderRadius: radius.md },
  action: { marginTop: space.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import {
  acceptApproach,
  declineApproach,
  MOVE_ROUTES,
  withdrawApproach,
  type Answerable,
} from '../../services/approachMoves';
import { AppText, Button, Row, SendStatus, Stack } from '../common';

/** A row of buttons for an approach or request, which gives way to the move that is being sent. */
export function Moves({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const queued = useQueuedWrites(MOVE_ROUTES).find(({ input }) => input.params.id === id);
  if (queued) {
    return (
      <Stack gap="sm">
        {queued.status === 'waiting' && <AppText variant="label">{queued.label}</AppText>}
        <SendStatus entry={queued} />
      </Stack>
    );
  }
  return (
    <Row wrap gap="sm">
      {children}
    </Row>
  );
}

export const moveStyles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });

interface AnswerButtonProps {
  approach: Answerable;
  compact?: boolean;
}

export function AcceptButton({ approach, compact }: AnswerButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const accept = async (): Promise<void> => {
    const conversationId = await acceptApproach(approach);
    if (conversationId) navigation.navigate('ChatThread', { conversationId });
  };
  return (
    <Button
      compact={compact}
      label={t('approaches.accept.button')}
      spokenLabel={t('approaches.accept.label', { name: approach.otherName })}
      onPress={accept}
      style={moveStyles.button}
    />
  );
}

export function DeclineButton({ approach, compact }: AnswerButtonProps): ReactElement {
  return (
    <Button
      variant="secondary"
      compact={compact}
      label={t('approaches.decline.button')}
      spokenLabel={t('approaches.decline.label', { name: approach.otherName })}
      onPress={() => declineApproach(approach)}
      style={moveStyles.button}
    />
  );
}

interface WithdrawButtonProps {
  kind: Parameters<typeof withdrawApproach>[0];
  id: string;
  name: string;
}

export function WithdrawButton({ kind, id, name }: WithdrawButtonProps): ReactElement {
  return (
    <Button
      variant="secondary"
      compact
      label={t('approaches.withdraw.button')}
      spokenLabel={t('approaches.withdraw.label', { name })}
      onPress={() => withdrawApproach(kind, id, name)}
      style={moveStyles.button}
    />
  );
}

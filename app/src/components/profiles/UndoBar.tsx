import type { ReactElement } from 'react';
import type { Marks } from '../../hooks/useMarks';
import { t } from '../../i18n';
import { AppText, Button, IconButton, Row, Stack } from '../common';

/** Stays until it is answered: a timer would outrun a slow reader. */
export function UndoBar({ message, undo, dismiss }: NonNullable<Marks['lastHidden']>): ReactElement {
  return (
    <Row gap="xs">
      <Stack grow>
        <AppText role="alert" variant="small">
          {message}
        </AppText>
      </Stack>
      <Button variant="secondary" compact label={t('profiles.marks.undo')} onPress={undo} />
      <IconButton plain tone="neutral" icon="close" label={t('common.close')} onPress={dismiss} />
    </Row>
  );
}

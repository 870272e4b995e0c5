import type { Route } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import type { AnyInput } from '../../services/api/client';
import { AppText } from './AppText';
import { Card } from './Card';
import { Stack } from './Layout';
import { SendStatus } from './SendStatus';

function typedText({ body }: AnyInput): string | undefined {
  const { note, text } = (body ?? {}) as { note?: string; text?: string };
  return note ?? text;
}

/** A card for each write that is waiting or was refused, with whatever the member typed in it. */
export function UnsentWrites({ routes }: { routes?: readonly Route[] }): ReactElement | null {
  const writes = useQueuedWrites(routes).filter(({ status }) => status !== 'sent');
  if (writes.length === 0) return null;
  return (
    <Stack>
      {writes.map((write) => (
        <Card key={write.id}>
          <AppText variant="strong">{write.label}</AppText>
          {typedText(write.input) ? (
            <AppText selectable variant="small" color="secondary">
              {typedText(write.input)}
            </AppText>
          ) : null}
          <SendStatus entry={write} />
        </Card>
      ))}
    </Stack>
  );
}

import { api, type BrokerRequestRow } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useNotedWrite } from '../../hooks/useNotedWrite';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { declineBrokerRequest } from '../../services/approachMoves';
import { Moves, moveStyles } from '../approaches/MoveButtons';
import { QuotedNote, StatusLine } from '../approaches/RowParts';
import { NoteField, VouchTick } from '../approaches/SendingParts';
import { ShowMore } from '../approaches/ShowMore';
import { Button, Card, Notice, QueryState, Sheet } from '../common';
import { counterpartName } from '../profiles/CounterpartRow';
import { PairLink, pairName, PairSide } from './PairSide';

function RequestCard({ request, onVouch }: { request: BrokerRequestRow; onVouch: () => void }): ReactElement {
  const { id, client, target, note } = request;
  const name = pairName(client, target);
  return (
    <Card>
      <StatusLine {...request} status={{ label: t('approaches.status.toAnswer'), tone: 'peach' }} />
      <PairSide side={client} />
      <PairLink label={t('broker.requests.asks')} />
      {target ? (
        <PairSide side={target} />
      ) : (
        <Notice tone="neutral" message={t('broker.requests.outOfReach')} />
      )}
      <QuotedNote note={note} />
      <Moves id={id}>
        <Button
          variant="secondary"
          compact
          label={t('approaches.decline.button')}
          spokenLabel={t('approaches.decline.label', { name })}
          onPress={() => declineBrokerRequest(id, name)}
          style={moveStyles.button}
        />
        {target && (
          <Button
            compact
            label={t('broker.requests.vouch')}
            spokenLabel={t('broker.requests.vouchLabel', { name })}
            onPress={onVouch}
            style={moveStyles.button}
          />
        )}
      </Moves>
    </Card>
  );
}

function VouchForm({ request, onSent }: { request: BrokerRequestRow; onSent: () => void }): ReactElement {
  const { id, client, target } = request;
  const name = counterpartName(target);
  const [vouched, setVouched] = useState(false);
  const { note, send, isSending, refusal } = useNotedWrite(api.vouchForRequest, id);
  const vouch = async (): Promise<void> => {
    const isOnItsWay = await send((text) => ({ params: { id }, body: { vouched, note: text } }), {
      label: t('broker.requests.vouchLabel', { name: pairName(client, target) }),
      done: t('broker.requests.vouched', { name }),
    });
    if (isOnItsWay) onSent();
  };
  return (
    <>
      <NoteField
        {...note}
        placeholder={t('broker.composer.placeholder')}
        hint={t('broker.requests.vouchHint', { name })}
      />
      <VouchTick checked={vouched} onChange={setVouched} />
      <Notice tone="error" message={refusal?.message} />
      <Button label={t('broker.requests.send')} disabled={!vouched} loading={isSending} onPress={vouch} />
    </>
  );
}

/** Clients' requests for an introduction, each to vouch for or decline. */
export function WaitingRequests(): ReactElement {
  const requests = usePagedRead(api.waitingBrokerRequests);
  const isHidden = useIsHidden();
  const [vouching, setVouching] = useState<BrokerRequestRow>();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const shown = requests.items.filter(
    ({ client, target }) => !isHidden(client?.profileId, target?.profileId),
  );
  const openSheet = (request: BrokerRequestRow): void => {
    setVouching(request);
    setSheetOpen(true);
  };
  return (
    <>
      <QueryState query={requests}>
        {() =>
          shown.length === 0 ? (
            <Notice tone="neutral" icon="checkmark-circle" message={t('broker.requests.none')} />
          ) : (
            shown.map((request) => (
              <RequestCard key={request.id} request={request} onVouch={() => openSheet(request)} />
            ))
          )
        }
      </QueryState>
      <ShowMore query={requests} />
      {vouching && (
        <Sheet
          visible={isSheetOpen}
          onClose={() => setSheetOpen(false)}
          title={t('broker.requests.vouchLabel', { name: pairName(vouching.client, vouching.target) })}
        >
          <VouchForm key={vouching.id} request={vouching} onSent={() => setSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

import { api, type ServerEvents } from '@matchmaking/contract';
import { AppState } from 'react-native';
import { call } from './api/client';
import { refreshReads, refreshTopics } from './api/readCache';
import { keepChatListFresh, refreshAllButThreads, storeMessage, storeReadReceipt } from './chatCache';
import { isOnline, onConnectivityChange, setOnline } from './connectivity';
import { flushOutbox, retireDelivered } from './outbox/delivery';
import { openSocket, reconnectNow, socket } from './realtime';

function catchUp(): void {
  reconnectNow();
  // The queue goes first, so that what is read next already reflects it.
  void flushOutbox().then(() => {
    retireDelivered();
    return refreshReads();
  });
}

function onConnect(): void {
  // Coming online catches up too, and once is enough.
  if (isOnline()) catchUp();
  else setOnline(true);
}

/** A dropped socket may be the first sign of an outage; the call's outcome sets the Offline bar. */
export function probeServer(): void {
  call(api.health).catch(() => undefined);
}

const onChanged: ServerEvents['changed'] = ({ topics }) => refreshAllButThreads(topics);
const onClosed = (): void => void refreshTopics(['chats', 'me']);

/** Keeps reads fresh and the queue moving for a signed-in member, until the returned function is called. */
export function startLiveUpdates(token: string): () => void {
  socket
    .on('connect', onConnect)
    .on('disconnect', probeServer)
    .on('changed', onChanged)
    .on('message:new', storeMessage)
    .on('message:read', storeReadReceipt)
    .on('conversation:closed', onClosed);
  const stopWatching = onConnectivityChange((online) => online && catchUp());
  const releaseChatList = keepChatListFresh();
  const closeSocket = openSocket(token);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  retireDelivered();
  void flushOutbox();
  return () => {
    foreground.remove();
    stopWatching();
    releaseChatList();
    socket
      .off('connect', onConnect)
      .off('disconnect', probeServer)
      .off('changed', onChanged)
      .off('message:new', storeMessage)
      .off('message:read', storeReadReceipt)
      .off('conversation:closed', onClosed);
    closeSocket();
  };
}

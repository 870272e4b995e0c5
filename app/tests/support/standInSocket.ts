import { EventEmitter } from 'node:events';

/** An in-process emitter in the socket's place. `emit` plays the server; `onSend` answers `message:send`. */
class StandInSocket extends EventEmitter {
  connected = false;
  active = false;
  sent = [];
  onSend;

  connect() {
    this.active = this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect() {
    this.active = this.connected = false;
    return this;
  }

  timeout() {
    return this;
  }

  async emitWithAck(_event, payload) {
    this.sent.push(payload);
    return this.onSend(payload);
  }

  reset() {
    this.disconnect();
    this.sent = [];
    this.onSend = undefined;
  }
}

export const standInSocket = new StandInSocket();

import type { WebSocketRoute } from 'playwright-core';
import type { Visit } from './visit';

const isAcknowledgement = (frame: string) => frame.startsWith('43');

/** The connection between one browser and the API, with switches. The page's own files always load. */
export class Line {
  /** The `message:send` frames that the app has sent. */
  readonly sends: string[] = [];
  /** How many of the next sends reach the server, and then lose the connection in place of their answer. */
  acknowledgementsToLose = 0;
  /** The next send is lost, and the line stays down. */
  breaksOnSend = false;
  #isDown = false;
  readonly #sockets = new Set<WebSocketRoute>();

  static async to({ context, page }: Visit) {
    const line = new Line();
    await context.route('**', (route) =>
      line.#isDown && ['xhr', 'fetch'].includes(route.request().resourceType())
        ? route.abort()
        : route.continue(),
    );
    await context.routeWebSocket(/socket\.io/, (socket) => line.#relay(socket));
    await page.reload();
    return line;
  }

  cut() {
    this.#isDown = true;
    this.#closeSockets();
  }

  mend() {
    this.#isDown = false;
  }

  #closeSockets() {
    for (const socket of this.#sockets) void socket.close();
    this.#sockets.clear();
  }

  #relay(app: WebSocketRoute) {
    if (this.#isDown) return void app.close();
    const server = app.connectToServer();
    let isDeaf = false;
    this.#sockets.add(app).add(server);
    app.onMessage((frame) => {
      if (!this.#sockets.has(app)) return;
      if (String(frame).includes('message:send')) {
        this.sends.push(String(frame));
        isDeaf = this.acknowledgementsToLose > 0;
        if (isDeaf) this.acknowledgementsToLose--;
        if (this.breaksOnSend) {
          this.breaksOnSend = false;
          return this.cut();
        }
      }
      server.send(frame);
    });
    server.onMessage((frame) => {
      if (!this.#sockets.has(app)) return;
      if (!isDeaf) app.send(frame);
      else if (isAcknowledgement(String(frame))) this.#closeSockets();
    });
  }
}

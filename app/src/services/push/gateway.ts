import type { NotificationChoices } from '@matchmaking/contract';
import { randomUUID } from 'expo-crypto';

interface PushAlert {
  kind: keyof NotificationChoices;
  text: string;
}

type AlertHandler = (alert: PushAlert) => void;

export interface PushGateway {
  /** The token at which the server's gateway reaches this device, or null when the member refuses alerts. */
  register(): Promise<string | null>;
  /** Calls the handler for each alert that arrives while the app runs, until the returned function is called. */
  onNotification(handler: AlertHandler): () => void;
  unregister(): Promise<void>;
}

/** Records registrations, and delivers only the alerts that are fired by hand. */
class LocalPushGateway implements PushGateway {
  readonly registrations: { deviceToken: string; isActive: boolean }[] = [];
  private readonly handlers = new Set<AlertHandler>();

  register(): Promise<string> {
    const deviceToken = `local-${randomUUID()}`;
    this.registrations.push({ deviceToken, isActive: true });
    return Promise.resolve(deviceToken);
  }

  onNotification(handler: AlertHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  unregister(): Promise<void> {
    for (const registration of this.registrations) registration.isActive = false;
    return Promise.resolve();
  }

  fire(alert: PushAlert): void {
    if (this.registrations.some(({ isActive }) => isActive)) this.handlers.forEach((handle) => handle(alert));
  }
}

export const localPushGateway = new LocalPushGateway();

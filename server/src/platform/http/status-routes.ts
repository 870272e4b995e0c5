import { api, PLEDGE_VERSION } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { bindCall, type Binding } from './binding';

export const statusBindings: Binding[] = [
  bindCall(api.health, async ({ services }) => {
    await services.database.db.execute(sql`select 1`);
  }),
  bindCall(api.config, async ({ services: { secrets, settings } }) => ({
    contactSalt: secrets.contactSalt,
    pledgeVersion: PLEDGE_VERSION,
    grievanceContact: settings.grievanceContact ?? null,
    sendsSms: settings.smsGatewayUrl !== undefined,
  })),
];

import { addStaff } from '../moderation/staff';
import { OperatorError } from '../platform/operator-error';
import { Refusal } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { openServer } from '../server';

export async function addModerator(settings: Settings, name: string): Promise<void> {
  const server = await openServer(settings);
  try {
    const password = await addStaff(server.services, name);
    console.log(
      `${name} can sign in at ${settings.publicUrl}/moderation\nPassword, shown only now: ${password}`,
    );
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(error.message) : error;
  } finally {
    await server.close();
  }
}

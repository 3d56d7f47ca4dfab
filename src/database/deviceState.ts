import {generateId} from '@torit/domain';
import {deviceState} from './schema';
import type {Orm} from './shopDatabase';

type DeviceState = typeof deviceState.$inferSelect;

/** Returns the device's row, which a new database creates with a new `deviceId`. */
export async function getDeviceState(orm: Orm): Promise<DeviceState> {
  const storedState = await orm.select().from(deviceState).get();
  return storedState ?? orm.insert(deviceState).values({deviceId: generateId()}).returning().get();
}

export async function updateDeviceState(orm: Orm, changes: Partial<DeviceState>): Promise<void> {
  await orm.update(deviceState).set(changes);
}

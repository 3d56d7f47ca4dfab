import {generateId} from '@torit/domain';
import {getPreparedQuery} from './preparedQueries';
import {deviceState} from './schema';
import type {Orm} from './shopDatabase';

type DeviceState = typeof deviceState.$inferSelect;

/** Returns the device's row, which a new database creates with a new `deviceId`. */
export async function getDeviceState(orm: Orm): Promise<DeviceState> {
  const query = getPreparedQuery(orm, 'deviceState', () =>
    orm.select().from(deviceState).prepare(),
  );
  const storedState = await query.get();
  return storedState ?? orm.insert(deviceState).values({deviceId: generateId()}).returning().get();
}

export async function updateDeviceState(orm: Orm, changes: Partial<DeviceState>): Promise<void> {
  await orm.update(deviceState).set(changes);
}

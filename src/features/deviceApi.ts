import type {DeviceWithStaff} from '@torit/domain';
import {fetchDevices, updateDevice, type DeviceUpdate} from '../services/device.service';
import {api, createQueryFn} from './api';

export const {useListDevicesQuery, useUpdateDeviceMutation} = api.injectEndpoints({
  endpoints: builder => ({
    listDevices: builder.query<DeviceWithStaff[], void>({queryFn: createQueryFn(fetchDevices)}),
    updateDevice: builder.mutation<void, DeviceUpdate>({queryFn: createQueryFn(updateDevice)}),
  }),
});

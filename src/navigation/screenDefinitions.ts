import type {Role} from '@torit/domain';
import type {ComponentType} from 'react';
import type {RootScreenProps, RootStackParamList} from './types';

/** A screen with `allowedRoles` is registered only for staff who hold one of them. */
export type ScreenDefinitions<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: {
    component: ComponentType<RootScreenProps<Name>>;
    allowedRoles?: Role[];
  };
};

import {createContext} from 'react';
import type {Platform} from '../platform';
import {useRequiredContext} from './useRequiredContext';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

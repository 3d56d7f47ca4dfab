import {createContext} from 'react';
import type {SessionController} from '../features/sessionController';
import type {ShopSession} from '../session/shopSession';
import {useRequiredContext} from './useRequiredContext';

export const SessionControllerContext = createContext<SessionController | null>(null);
export const SessionContext = createContext<ShopSession | null>(null);

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext, 'SessionControllerContext');
}

/** For work that does not fit an RTK Query endpoint, such as a task that reports progress. */
export function useSession(): ShopSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

import {useId, useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** From one touch-down to the next: a pause of 300 ms after a contact of up to 150 ms. */
export const DOUBLE_TAP_TIMEOUT_MS = 450;
/** In dp. It is below the minimum touch target, so the centres of two controls are never within it. */
const DOUBLE_TAP_SLOP = 32;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  /** The system's time of the touch-down, which a busy JavaScript thread does not delay. */
  timestamp: number;
}

export interface DoubleTapOptions {
  /** A mounted control counts as another control once its `actionKey` changes. */
  actionKey?: string;
  /** Controls of one `tapGroup`, such as the keys of a keypad, count as one control. */
  tapGroup?: string;
}

interface DoubleTapGuard {
  recordTouchDown(event: GestureResponderEvent): void;
  /**
   * Returns false if the current press is the second tap of a double tap on another control, or if
   * `actionKey` has changed since its touch-down.
   */
  acceptPress(): boolean;
}

/** Shared by all controls. Screens and modals fill the window, so they share one coordinate space. */
let lastAcceptedTap: Tap | null = null;

function isDoubleTapAcrossControls(firstTap: Tap, secondTap: Tap): boolean {
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY);
  return (
    secondTap.controlId !== firstTap.controlId &&
    secondTap.timestamp - firstTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    distance <= DOUBLE_TAP_SLOP
  );
}

/**
 * Protects a control that the previous tap mounted, uncovered or moved to that tap's position. A
 * press without a position, as from a screen reader or a keyboard, is always accepted.
 */
export function useDoubleTapGuard({actionKey = '', tapGroup}: DoubleTapOptions): DoubleTapGuard {
  const instanceId = useId();
  const pendingTapRef = useRef<Tap | null>(null);
  const controlId = tapGroup ?? `${instanceId}/${actionKey}`;
  return {
    recordTouchDown({nativeEvent: {pageX, pageY, timestamp}}) {
      const hasPosition = pageX > 0 || pageY > 0;
      pendingTapRef.current = hasPosition ? {controlId, pageX, pageY, timestamp} : null;
    },
    acceptPress() {
      const tap = pendingTapRef.current;
      pendingTapRef.current = null;
      if (tap && tap.controlId !== controlId) {
        return false;
      }
      if (tap && lastAcceptedTap && isDoubleTapAcrossControls(lastAcceptedTap, tap)) {
        return false;
      }
      lastAcceptedTap = tap;
      return true;
    },
  };
}

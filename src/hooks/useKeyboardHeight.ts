import {useEffect, useState} from 'react';
import {Keyboard, type KeyboardEvent} from 'react-native';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns the height that the system reports for the keyboard, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setHeight(event.endCoordinates.height);
    const handleHide = (): void => setHeight(0);
    // Only iOS emits the `Will` events, which precede its animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}

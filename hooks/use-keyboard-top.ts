import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, useWindowDimensions } from 'react-native';

/** Returns the y coordinate of the keyboard's top edge, or null unless it is docked at the window's bottom. */
export function useKeyboardTop(): number | null {
  const windowWidth = useWindowDimensions().width;
  const [frame, setFrame] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));

  useEffect(() => {
    const handleShow = ({ endCoordinates }: KeyboardEvent) => setFrame(endCoordinates);
    const handleHide = () => setFrame(undefined);
    // Android emits only the `Did` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // A floating keyboard is narrow, and iOS can report it at the origin.
  return frame && frame.screenY > 0 && frame.width > windowWidth / 2 ? frame.screenY : null;
}

// Scrolls to a field that has no input to focus, when it holds the form's first error.
import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';

export const EditorScrollContext = createContext(null);

/** `fieldRef` is react-hook-form's. Returns `onLayout` for a direct child of EditorLayout. */
export default function useScrollOnError(fieldRef) {
  const scrollViewRef = useContext(EditorScrollContext);
  const offsetRef = useRef(0);

  useImperativeHandle(fieldRef, () => ({
    focus() {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: offsetRef.current });
    },
  }));

  return function recordOffset({ nativeEvent }) {
    offsetRef.current = nativeEvent.layout.y;
  };
}

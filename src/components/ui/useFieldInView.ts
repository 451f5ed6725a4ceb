// While the keyboard is up, scrolls the focused field to the top of its form, so that its error and
// the button beneath it show too. By itself, a phone brings up the caret at most.
import { useEffect, useRef, type ComponentProps, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

const ROOM_FOR_LABEL = 40;

function reveal(scroller: ScrollView | null, content: View | null): void {
  if (!content || !Keyboard.isVisible()) return;
  // A field outside this content cannot be measured against it.
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_, top) =>
    scroller?.scrollTo({ y: Math.max(0, top - ROOM_FOR_LABEL) }),
  );
}

/** Spread it on the form's `ScrollView`. */
export function useFieldInView(): ComponentProps<typeof ScrollView> & {
  ref: RefObject<ScrollView | null>;
} {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // iOS announces the keyboard after the form has shrunk for it, and Android before.
  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () =>
      reveal(scroller.current, content.current),
    );
    return () => listening.remove();
  }, []);
  return {
    ref: scroller,
    innerViewRef: content as RefObject<View>,
    onLayout: () => reveal(scroller.current, content.current),
  };
}

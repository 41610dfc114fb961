import { useLayoutEffect } from 'react';
import { TextInput } from 'react-native';

// Safari ends the composition before its Enter arrives, and marks that key only by this code.
const INPUT_METHOD_KEY_CODE = 229;

/** Enter sends, unless it confirms pinyin or comes with Shift. The box grows with its text. */
export function ComposerInput({ ref, onSend, ...rest }) {
  useLayoutEffect(() => {
    const box = ref.current;
    box.style.setProperty('height', 'auto');
    box.style.setProperty('height', `${box.scrollHeight + box.offsetHeight - box.clientHeight}px`);
  }, [ref, rest.value]);

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY_CODE) return;
    event.preventDefault();
    onSend();
  }

  return <TextInput ref={ref} rows={1} enterKeyHint="send" onKeyPress={sendOnEnter} {...rest} />;
}

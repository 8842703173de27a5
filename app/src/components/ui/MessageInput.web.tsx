import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { MessageInputProps } from './message-input-props';

/** Enter sends and Shift+Enter inserts a line break. */
export function MessageInput({ onSend, ...props }: MessageInputProps): ReactNode {
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);

  // A textarea does not grow with its text by itself.
  useLayoutEffect(() => {
    const textarea = inputRef.current;
    if (!textarea) return;
    textarea.style.height = '0';
    textarea.style.height = `${textarea.scrollHeight}px`;
  }, [props.value]);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return <TextInput ref={inputRef} multiline onKeyPress={sendOnEnter} {...props} />;
}

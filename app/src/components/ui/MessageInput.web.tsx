import { useLayoutEffect, type ReactNode } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { MessageInputProps } from './message-input-props';

/** A textarea does not grow with its text by itself. */
function fitHeightToText(textarea: HTMLElement): void {
  textarea.style.height = '0';
  textarea.style.height = `${textarea.scrollHeight}px`;
}

/** Enter sends and Shift+Enter inserts a line break. */
export function MessageInput({ ref, onSend, ...props }: MessageInputProps): ReactNode {
  useLayoutEffect(() => {
    if (ref.current instanceof HTMLElement) fitHeightToText(ref.current);
  }, [ref, props.value]);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return <TextInput ref={ref} multiline onKeyPress={sendOnEnter} {...props} />;
}

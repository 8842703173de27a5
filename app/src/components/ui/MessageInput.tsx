import type { ReactNode } from 'react';
import type { MessageInputProps } from './message-input-props';
import { TextInput } from './TextInput';

/** Grows with its text. Return inserts a line break, as in the phone's own messaging apps. */
export function MessageInput({ onSend: _onSend, ...props }: MessageInputProps): ReactNode {
  return <TextInput multiline {...props} />;
}

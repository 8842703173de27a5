import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface MessageInputProps extends TextInputProps {
  ref: RefObject<TextInput | null>;
  /** Called for the keyboard shortcut that sends, where the platform has one. */
  onSend(): void;
}

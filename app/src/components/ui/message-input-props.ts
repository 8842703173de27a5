import type { TextInputProps } from 'react-native';

export interface MessageInputProps extends TextInputProps {
  /** Called for the keyboard shortcut that sends, where the platform has one. */
  onSend(): void;
}

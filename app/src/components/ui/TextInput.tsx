import { useState, type ReactNode, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../../theme/typography';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/**
 * The base of the text fields. It shows typed text until `value` changes, because in a `Portal` that
 * takes another commit, in which React Native would restore the old text and move the caret.
 */
export function TextInput({ value, onChangeText, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const [displayed, setDisplayed] = useState({ text: value, value });
  if (displayed.value !== value) setDisplayed({ text: value, value });

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      value={displayed.text}
      onChangeText={(text) => {
        setDisplayed({ text, value });
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

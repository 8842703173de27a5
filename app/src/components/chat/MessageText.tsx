import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps } from 'react-native';
import { showErrorToast } from '../../stores/toast';
import type { ColorName } from '../../theme/colors';
import { splitLinks } from '../../utils/links';
import { Text } from '../ui/Text';

/** In a browser a link is an anchor, which the keyboard and the context menu can use. */
function getLinkProps(url: string): TextProps {
  if (Platform.OS !== 'web') return { onPress: () => openURL(url).catch(showErrorToast) };
  const anchorProps = { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return { ...anchorProps, onPress: (event) => event.stopPropagation() };
}

export function MessageText({ text, color }: { text: string; color?: ColorName }): ReactNode {
  return (
    <Text variant="prose" color={color}>
      {splitLinks(text).map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
            variant="prose"
            color={color ?? 'accent'}
            style={styles.link}
            {...getLinkProps(segment.url)}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

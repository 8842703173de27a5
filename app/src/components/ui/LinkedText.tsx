import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps, type ViewProps } from 'react-native';
import { showErrorToast } from '../../stores/toast';
import type { ColorName } from '../../theme/colors';
import { splitLinks } from '../../utils/links';
import { Text } from './Text';

function openLink(url: string): void {
  openURL(url).catch(showErrorToast);
}

/** For a control around a `LinkedText`, whose links a phone's screen reader cannot reach. */
export function getLinkActions(
  text: string,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: splitLinks(text).flatMap(({ url, text: label }) =>
      url ? { name: url, label } : [],
    ),
    onAccessibilityAction: ({ nativeEvent }) => openLink(nativeEvent.actionName),
  };
}

/** In a browser a link is an anchor, which the keyboard and the context menu can use. */
function getLinkProps(url: string): TextProps {
  if (Platform.OS !== 'web') return { onPress: () => openLink(url) };
  const anchorProps = { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return { ...anchorProps, onPress: (event) => event.stopPropagation() };
}

export function LinkedText({ text, color }: { text: string; color?: ColorName }): ReactNode {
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

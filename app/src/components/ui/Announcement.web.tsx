import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnnouncementProps } from './announcement-props';
import { Text } from './Text';

/** A browser announces only changes of a live region, so mount it before there is a `text`. */
export function Announcement({ id, text }: AnnouncementProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.visuallyHidden}>
      <Text key={id}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { isQueued, type ThreadEntry } from '../../services/chat/messages';
import type { ImageSource } from '../../services/media';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { describeContent } from '../../utils/chat-text';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { getLinkActions, LinkedText } from '../ui/LinkedText';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MessagePhoto } from './MessagePhoto';

/** Enough of a message for a screen reader to tell its options button from the others. */
const LABEL_EXCERPT_LENGTH = 60;

interface MessageBubbleProps {
  entry: ThreadEntry;
  senderName: string;
  isOwn: boolean;
  onOpenOptions(): void;
  onOpenPhoto(): void;
}

export function getPhotoSource(entry: ThreadEntry): ImageSource | undefined {
  return isQueued(entry) ? entry.outboxItem.files[0] : (entry.photoUrl ?? undefined);
}

export function MessageBubble({
  entry,
  senderName,
  isOwn,
  onOpenOptions,
  onOpenPhoto,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const [showsOptionsButton, setShowsOptionsButton] = useState(false);
  const photoSource = getPhotoSource(entry);

  if (!isQueued(entry) && !entry.text && !photoSource) {
    return (
      <View style={[styles.bubble, styles.emptyBubble]}>
        <Text color="secondary">{describeContent(entry)}</Text>
      </View>
    );
  }
  return (
    <View
      style={[styles.line, isOwn && styles.ownLine]}
      onPointerEnter={() => setShowsOptionsButton(true)}
      onPointerLeave={() => setShowsOptionsButton(false)}
    >
      <Column gap="xxs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.content}>
        {photoSource && (
          <MessagePhoto
            source={photoSource}
            senderName={senderName}
            onPress={onOpenPhoto}
            onLongPress={onOpenOptions}
          />
        )}
        {entry.text !== null && (
          <Pressable
            tabIndex={Platform.OS === 'web' ? -1 : undefined}
            accessibilityHint={t('chat.message.actions')}
            {...getLinkActions(entry.text)}
            // With a mouse, pressing starts a text selection.
            onPress={isCompact || Platform.OS !== 'web' ? onOpenOptions : undefined}
            onLongPress={Platform.OS === 'web' ? undefined : onOpenOptions}
            style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
          >
            <LinkedText text={entry.text} color={isOwn ? 'onAccent' : undefined} />
          </Pressable>
        )}
      </Column>
      <View style={styles.optionsSlot}>
        {Platform.OS === 'web' && (
          <Touchable
            aria-label={joinDetails(
              t('chat.message.actions'),
              entry.text?.slice(0, LABEL_EXCERPT_LENGTH),
            )}
            onPress={onOpenOptions}
            onFocus={() => setShowsOptionsButton(true)}
            onBlur={() => setShowsOptionsButton(false)}
            style={styles.optionsButton}
          >
            {showsOptionsButton && <Icon name="ellipsis-horizontal" color="secondary" />}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  ownLine: { flexDirection: 'row-reverse' },
  content: { flexShrink: 1, maxWidth: sizes.dialog },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    cursor: 'auto',
  },
  ownBubble: { borderBottomRightRadius: radii.small, backgroundColor: colors.accent },
  otherBubble: { borderBottomLeftRadius: radii.small, backgroundColor: colors.track },
  emptyBubble: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldBorder },
  // The negative margin keeps the button's full size beside a one-line bubble.
  optionsSlot: { width: sizes.touchTarget, marginVertical: -spacing.xs },
  optionsButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));

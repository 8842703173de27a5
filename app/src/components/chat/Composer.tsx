import type { ConversationScope } from '@lintel/core/contract/chat';
import { MAX_MESSAGE_LENGTH } from '@lintel/core/rules/chat-rules';
import { useRoute } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput } from 'react-native';
import { saveChatDraft, useChatDraft } from '../../services/chat/drafts';
import { sendChatDraft } from '../../services/chat/messages';
import { deleteLocalFile, type LocalFile } from '../../services/files';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { reportUnexpectedError } from '../../utils/errors';
import { PhotoPickerSheet } from '../media/PhotoPickerSheet';
import { PhotoTiles } from '../media/PhotoTiles';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { MessageInput } from '../ui/MessageInput';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface ComposerProps {
  scope: ConversationScope;
  onSent(): void;
}

export function Composer({ scope, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, photo } = useChatDraft(scope);
  const [isFocused, setIsFocused] = useState(false);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const inputRef = useRef<TextInput>(null);
  // The Chat tab also shows a conversation, but not one that the user chose.
  const wasChosen = useRoute().name === 'Conversation';
  const isDesktop = useLayout().navigation === 'sidebar' && Platform.OS === 'web';

  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;
  const canSend = (text.trim() !== '' || photo !== undefined) && excessLength <= 0;

  function sendMessage(): void {
    if (!canSend) return;
    sendChatDraft(scope);
    onSent();
    // In a browser, Send takes the focus when it is pressed and drops it when it is disabled.
    if (Platform.OS === 'web') inputRef.current?.focus();
  }

  function replacePhoto(newPhoto: LocalFile | undefined): void {
    saveChatDraft(scope, { photo: newPhoto });
    if (photo) deleteLocalFile(photo).catch(reportUnexpectedError);
  }

  return (
    <Column gap="sm">
      {photo && <PhotoTiles sources={[photo]} onRemove={() => replacePhoto(undefined)} />}
      {excessLength > 0 && (
        <FieldMessage error={t('chat.composer.tooLong', { count: excessLength })} />
      )}
      <Row gap="sm" align="flex-end">
        <Touchable
          aria-label={t('chat.composer.addPhoto')}
          onPress={() => setIsPickingPhoto(true)}
          style={[styles.roundButton, styles.outlined]}
        >
          <Icon name="image-outline" />
        </Touchable>
        <View style={[styles.field, styles.outlined, isFocused && styles.focused]}>
          <MessageInput
            ref={inputRef}
            autoFocus={isDesktop && wasChosen}
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            placeholderTextColor={colors.secondary}
            value={text}
            onChangeText={(newText) => saveChatDraft(scope, { text: newText })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSend={sendMessage}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={sendMessage}
          style={[styles.roundButton, styles.sendButton, !canSend && styles.disabled]}
        >
          <Icon name="arrow-up" color="onAccent" size={sizes.iconLarge} />
        </Touchable>
      </Row>
      {isPickingPhoto && (
        <PhotoPickerSheet
          buildingId={scope.buildingId}
          maxCount={1}
          onPick={([pickedPhoto]) => replacePhoto(pickedPhoto)}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  roundButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderColor: colors.fieldBorder, backgroundColor: colors.card },
  sendButton: { backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  field: { flex: 1, overflow: 'hidden', borderRadius: sizes.touchTarget / 2 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentWash}` },
  input: {
    ...typography.input,
    lineHeight: typography.prose.lineHeight,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm + spacing.xxs,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

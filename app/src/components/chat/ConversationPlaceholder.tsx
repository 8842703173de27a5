import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversations } from '../../services/chat/conversations';
import { replaceScreen } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { spacing } from '../../theme/metrics';
import { QueryPlaceholder } from '../layout/QueryContent';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the thread while the list of conversations does not have the requested one. */
export function ConversationPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const query = useConversations(useBuilding().id);
  return (
    <View style={styles.container}>
      {query.isSuccess && query.fetchStatus === 'idle' ? (
        <EmptyState
          icon="chatbubbles-outline"
          tone="neutral"
          title={t('chat.missing.title')}
          message={t('chat.missing.message')}
          action={{ label: t('chat.missing.action'), onPress: () => replaceScreen('Chat') }}
          isPlain
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.lg } });

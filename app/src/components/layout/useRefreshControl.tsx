import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { invalidateQueries } from '../../services/client/query-client';
import { useTheme } from '../../theme/ThemeProvider';

/** Pull-to-refresh that reloads every query in use. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await invalidateQueries([]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

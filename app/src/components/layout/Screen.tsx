import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { KeyboardAwareScrollView } from '../ui/keyboard';
import { Column } from '../ui/Stack';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';
import { useScreenStyles } from './useScreenStyles';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Limits the width on large screens, for forms and prose. */
  isNarrow?: boolean;
}

/** A scrolling page. For a list of unbounded length, use `ListScreen`. */
export function Screen({ isNarrow, children, ...header }: ScreenProps): ReactNode {
  const styles = useScreenStyles(isNarrow);
  const refreshControl = useRefreshControl();
  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <Column style={styles.content}>
          <ScreenHeader {...header} />
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

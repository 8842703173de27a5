import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabLayoutProps } from './tab-layout-props';

/**
 * Stacks the tabs in place of the navigator's view. That toggles `pointerEvents`, whose `> *` rule
 * makes a browser restyle every element of both tabs.
 */
export function TabLayout({ state, descriptors }: TabLayoutProps): ReactNode {
  return state.routes.map(({ key }, index) => {
    const isHidden = index !== state.index;
    return (
      <View
        key={key}
        aria-hidden={isHidden}
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
      >
        {descriptors[key]?.render()}
      </View>
    );
  });
}

const styles = StyleSheet.create({ hidden: { zIndex: -1 } });

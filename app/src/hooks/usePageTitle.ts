import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getPorts } from '../ports';

function focusScreen(): void {
  getPorts().focusManager?.focusScreen();
}

/** Names the browser's tab, and moves the focus to the screen so that its title is announced. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useFocusEffect(focusScreen);
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

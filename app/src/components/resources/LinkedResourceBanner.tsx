import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

interface LinkedResourceBannerProps {
  name: string;
  onShowAll(): void;
}

/** Says that a link has narrowed the screen to one resource. */
export function LinkedResourceBanner({ name, onShowAll }: LinkedResourceBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A tab keeps its parameters, so the next visit would otherwise be narrowed too.
  useEffect(() => navigation.addListener('blur', () => onShowAll()), [navigation, onShowAll]);

  return (
    <Banner
      tone="accent"
      icon="search-outline"
      text={t('palette.linkedResource', { name })}
      action={{ label: t('palette.showAll'), onPress: onShowAll }}
    />
  );
}

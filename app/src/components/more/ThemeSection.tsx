import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_PREFERENCES, useAppearanceStore } from '../../stores/appearance';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const theme = useAppearanceStore((state) => state.theme);
  return (
    <Section title={t('more.theme')}>
      <SegmentedControl
        label={t('more.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
        value={theme}
        onChange={(value) => useAppearanceStore.setState({ theme: value })}
      />
    </Section>
  );
}

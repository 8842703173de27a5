import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/ui/Icon';
import { hasOpenOverlay } from '../../components/ui/overlay/useIsCovered';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Palette } from './Palette';

function usesCommandKey(): boolean {
  return navigator.userAgent.includes('Mac');
}

/** On a Mac, Ctrl+K is left to text fields, where it deletes the rest of the line. */
function isPaletteShortcut(event: KeyboardEvent): boolean {
  const hasModifier = usesCommandKey() ? event.metaKey : event.ctrlKey;
  return hasModifier && !event.shiftKey && !event.altKey && event.key.toLowerCase() === 'k';
}

/** Opens the search palette, as its keyboard shortcut does. For browsers only. */
export function PaletteButton({ variant }: { variant: 'field' | 'stacked' | 'icon' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    function togglePalette(event: KeyboardEvent): void {
      if (!isPaletteShortcut(event)) return;
      event.preventDefault();
      // It never opens over a sheet, because leaving the screen would discard that sheet's input.
      if (!event.repeat) setIsOpen(!hasOpenOverlay());
    }
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', togglePalette, { capture: true });
    return () => document.removeEventListener('keydown', togglePalette, { capture: true });
  }, []);

  return (
    <>
      <Touchable
        aria-label={t('palette.title')}
        aria-haspopup="dialog"
        aria-keyshortcuts={usesCommandKey() ? 'Meta+K' : 'Control+K'}
        onPress={() => setIsOpen(true)}
        style={styles[variant]}
      >
        <Icon name="search-outline" color="secondary" size={sizes.iconLarge} />
        {variant !== 'icon' && (
          <Text variant={variant === 'field' ? 'prose' : 'caption'} color="secondary">
            {t('palette.title')}
          </Text>
        )}
        {variant === 'field' && (
          <Text variant="captionStrong" color="secondary" style={styles.shortcut}>
            {t(usesCommandKey() ? 'palette.shortcut.apple' : 'palette.shortcut.other')}
          </Text>
        )}
      </Touchable>
      {isOpen && <Palette onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  stacked: { alignItems: 'center', gap: spacing.xs, borderRadius: radii.control },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  shortcut: { marginLeft: 'auto' },
}));

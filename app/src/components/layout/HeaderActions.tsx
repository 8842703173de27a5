import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFontScale } from '../../theme/useFontScale';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

/** The content width from which all actions fit beside the title, at the default text size. */
const MIN_EXPANDED_WIDTH = 960;

export interface HeaderAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function MainActionButton(action: HeaderAction): ReactNode {
  const { isCompact } = useLayout();
  return isCompact ? <IconButton {...action} isPrimary /> : <Button {...action} isSmall />;
}

/** Buttons where they fit beside the title, and a menu elsewhere. */
export function SecondaryActions({ actions }: { actions: HeaderAction[] }): ReactNode {
  const { t } = useTranslation();
  const isExpanded = useLayout().contentWidth / useFontScale() >= MIN_EXPANDED_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isExpanded) {
    return actions.map((action) => (
      <Button key={action.label} {...action} variant="outline" isSmall />
    ));
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={t('common.moreActions')} onClose={() => setIsMenuOpen(false)}>
          <RowGroup>
            {actions.map(({ label, icon, onPress }) => (
              <GroupRow
                key={label}
                leading={<IconTile icon={icon} />}
                title={label}
                onPress={() => {
                  setIsMenuOpen(false);
                  onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

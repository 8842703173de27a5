import type { Succession, Successor } from '@lintel/core/contract/deletion';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../accounts/UserAvatar';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { SuccessorSheet } from './SuccessorSheet';

export type Promotion = Succession & { successor: Successor };

interface SuccessorSectionProps {
  promotions: Promotion[];
  onChange(buildingId: string, successor: Successor): void;
}

export function SuccessorSection({ promotions, onChange }: SuccessorSectionProps): ReactNode {
  const { t } = useTranslation();
  const [editedPromotion, setEditedPromotion] = useState<Promotion>();
  if (promotions.length === 0) return null;

  return (
    <Section title={t('deletion.successor.title')}>
      <RowGroup>
        {promotions.map((promotion) => (
          <GroupRow
            key={promotion.buildingId}
            leading={<UserAvatar user={promotion.successor} />}
            title={promotion.successor.displayName || t('members.unnamed')}
            detail={t('deletion.successor.role', { name: promotion.buildingName })}
            trailing={
              <Text variant="label" color="accent">
                {t('deletion.successor.change')}
              </Text>
            }
            onPress={() => setEditedPromotion(promotion)}
          />
        ))}
      </RowGroup>
      {editedPromotion && (
        <SuccessorSheet
          succession={editedPromotion}
          onClose={() => setEditedPromotion(undefined)}
          onSelect={(successor) => {
            onChange(editedPromotion.buildingId, successor);
            setEditedPromotion(undefined);
          }}
        />
      )}
    </Section>
  );
}

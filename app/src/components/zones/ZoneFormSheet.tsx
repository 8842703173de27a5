import { zoneFieldsSchema, type Zone } from '@lintel/core/contract/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createZone, updateZone } from '../../services/zones';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { ActivationButton } from '../admin/ActivationButton';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

interface ZoneFormSheetProps {
  /** The zone to edit; without it, the form adds one. */
  zone?: Zone;
  onClose(): void;
}

export function ZoneFormSheet({ zone, onClose }: ZoneFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const form = useSchemaForm({
    schema: zoneFieldsSchema,
    defaultValues: { name: zone?.name ?? '', floor: zone?.floor ?? '' },
    fieldErrors: { duplicate_zone: { field: 'name' } },
    onSubmit: async (values) => {
      if (zone) await updateZone({ ...values, buildingId, zoneId: zone.id });
      else await createZone({ ...values, buildingId });
      showToast(t(zone ? 'admin.saved' : 'admin.added', { name: values.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      leading={<IconTile {...subjectIcons.zones} />}
      title={t(zone ? 'zones.edit' : 'zones.add')}
      form={form}
      secondaryButton={
        zone && (
          <ActivationButton
            subject="zones"
            record={zone}
            saveActive={(active) => updateZone({ buildingId, zoneId: zone.id, active })}
            onSaved={form.isDirty ? undefined : onClose}
          />
        )
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('zones.name')}
        placeholder={t('zones.nameExample')}
      />
      <FormTextField form={form} name="floor" label={t('zones.floor')} />
    </FormSheet>
  );
}

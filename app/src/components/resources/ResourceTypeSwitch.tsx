import { RESOURCE_TYPES, type ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ResourceTypeSwitch(props: {
  value: ResourceType;
  onChange(type: ResourceType): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = RESOURCE_TYPES.map((type) => ({
    value: type,
    label: t(`resources.types.${type}`),
  }));
  return <SegmentedControl label={t('resources.type')} options={options} {...props} />;
}

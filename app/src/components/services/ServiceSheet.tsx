import type { Service } from '@lintel/core/contract/services';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { LinkedText } from '../ui/LinkedText';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { InsetPanel } from './InsetPanel';
import { RequestFormSheet } from './RequestFormSheet';
import { ServiceIcon } from './ServiceIcon';
import { ServiceInfo } from './ServiceInfo';

/** A service's full text, of which its card shows an excerpt. */
export function ServiceSheet({
  service,
  onClose,
}: {
  service: Service;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isRequesting, setIsRequesting] = useState(false);
  return (
    <Sheet leading={<ServiceIcon kind={service.kind} />} title={service.name} onClose={onClose}>
      {service.description !== '' && <LinkedText text={service.description} />}
      {service.hours !== '' && (
        <InsetPanel title={t('services.hours')}>
          <Text variant="prose">{service.hours}</Text>
        </InsetPanel>
      )}
      <ServiceInfo service={service} />
      {service.acceptsRequests && (
        <Button label={t('serviceRequests.request')} onPress={() => setIsRequesting(true)} />
      )}
      {isRequesting && (
        <RequestFormSheet service={service} onClose={() => setIsRequesting(false)} />
      )}
    </Sheet>
  );
}

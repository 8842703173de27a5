import type { ListedService } from '@lintel/core/contract/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeaderButton } from '../ui/CardHeaderButton';
import { Chevron } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ServiceIcon } from './ServiceIcon';
import { ServiceInfo } from './ServiceInfo';

interface ServiceCardProps {
  service: ListedService;
  onOpen(): void;
  onRequest(): void;
}

export function ServiceCard({ service, onOpen, onRequest }: ServiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, description, acceptsRequests, ownOpenRequestCount } = service;

  return (
    <Card style={styles.card}>
      <CardHeaderButton
        leading={<ServiceIcon kind={service.kind} />}
        title={name}
        detail={service.hours}
        trailing={<Chevron />}
        onPress={onOpen}
      />
      {description !== '' && (
        <Text color="secondary" numberOfLines={3}>
          {description}
        </Text>
      )}
      <ServiceInfo service={service} onShowAll={onOpen} />
      {(acceptsRequests || ownOpenRequestCount > 0) && (
        <Row style={styles.footer}>
          <Row fills>
            {ownOpenRequestCount > 0 && (
              <Pill
                tone="info"
                label={t('serviceRequests.openCount', { count: ownOpenRequestCount })}
              />
            )}
          </Row>
          {acceptsRequests && (
            <Button
              isSmall
              variant="soft"
              label={t('serviceRequests.request')}
              accessibilityLabel={t('serviceRequests.requestFrom', { name })}
              onPress={onRequest}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, footer: { marginTop: 'auto' } });

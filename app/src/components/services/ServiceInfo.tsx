import type { Service, ServiceKind } from '@lintel/core/contract/services';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedText } from '../ui/LinkedText';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { InsetPanel } from './InsetPanel';

const EXCERPT_LINE_COUNT = 3;

export function getInfoTitleKey(kind: ServiceKind): ParseKeys {
  return kind === 'canteen' ? 'services.menu' : 'services.info';
}

interface ServiceInfoProps {
  service: Service;
  /** When set, only the first lines are shown, with a link to the rest. */
  onShowAll?: () => void;
}

export function ServiceInfo({ service, onShowAll }: ServiceInfoProps): ReactNode {
  const { t } = useTranslation();
  const lines = service.info
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const title = t(getInfoTitleKey(service.kind));
  if (lines.length === 0) return null;

  if (!onShowAll) {
    return (
      <InsetPanel title={title}>
        {lines.map((line, index) => (
          <LinkedText key={index} text={line} />
        ))}
      </InsetPanel>
    );
  }
  const hiddenLineCount = lines.length - EXCERPT_LINE_COUNT;
  return (
    <InsetPanel title={title}>
      {lines.slice(0, EXCERPT_LINE_COUNT).map((line, index) => (
        <Text key={index} numberOfLines={2}>
          {line}
        </Text>
      ))}
      {hiddenLineCount > 0 && (
        <Row>
          <TextLink
            label={t('services.moreLines', { count: hiddenLineCount })}
            onPress={onShowAll}
          />
        </Row>
      )}
    </InsetPanel>
  );
}

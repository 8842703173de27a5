import type { NotificationSettings } from '@lintel/core/contract/notifications';
import type { NotificationCategory } from '@lintel/core/notifications/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { updateNotificationSetting } from '../../services/notification-settings';
import { sizes, spacing } from '../../theme/metrics';
import { Checkbox } from '../ui/Checkbox';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CategoryIcon } from './CategoryIcon';

const DELIVERY_METHODS = ['alert', 'email'] as const;

/** Below this width, at the normal font size, a row's text needs the space of its icon. */
const MIN_WIDTH_FOR_ICONS = 375;

interface SettingsGroupProps {
  title: string;
  categories: NotificationCategory[];
  settings: NotificationSettings;
}

/** One row per category, and one column of checkboxes per delivery method. */
export function SettingsGroup({ title, categories, settings }: SettingsGroupProps): ReactNode {
  const { t } = useTranslation();
  const update = useAction(updateNotificationSetting);
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-end" style={styles.header}>
        <Column fills>
          <SectionHeader title={title} />
        </Column>
        {DELIVERY_METHODS.map((method) => (
          <Text key={method} variant="caption" isCentered aria-hidden style={styles.columnLabel}>
            {t(`notifications.settings.methods.${method}`)}
          </Text>
        ))}
      </Row>
      <RowGroup>
        {categories.map((category) => (
          <GroupRow
            key={category}
            leading={showsIcons && <CategoryIcon category={category} />}
            title={t(`notifications.categories.${category}.title`)}
            detail={t(`notifications.categories.${category}.detail`)}
            trailing={DELIVERY_METHODS.map((method) => (
              <Checkbox
                key={method}
                hidesLabel
                label={t('notifications.settings.toggleLabel', {
                  category: t(`notifications.categories.${category}.title`),
                  method: t(`notifications.settings.methods.${method}`),
                })}
                isChecked={settings[category][method]}
                onChange={(isEnabled) => update.run({ category, method, isEnabled })}
              />
            ))}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.lg },
  columnLabel: { minWidth: sizes.touchTarget, paddingBottom: spacing.xxs },
});

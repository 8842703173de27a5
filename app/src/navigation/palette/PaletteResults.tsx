import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type Role } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import type { PaletteOption } from './palette-options';
import type { PaletteGroup } from './usePaletteSearch';

export const LISTBOX_ID = 'palette-results';

// React Native's types lack this role, which only browsers have.
const LISTBOX_ROLE = 'listbox' as Role;

interface PaletteResultsProps {
  groups: PaletteGroup[];
  activeId: string;
  onActivate(optionId: string): void;
  onOpen(option: PaletteOption): void;
}

export function PaletteResults({
  groups,
  activeId,
  onActivate,
  onOpen,
}: PaletteResultsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderOption(option: PaletteOption): ReactNode {
    const { id, title, detail, leading } = option;
    const isActive = id === activeId;
    return (
      <Touchable
        key={id}
        id={id}
        role="option"
        aria-selected={isActive}
        tabIndex={-1}
        onPointerMove={() => onActivate(id)}
        onPress={() => onOpen(option)}
        style={[styles.option, isActive && styles.activeOption]}
      >
        <ItemSummary
          leading={leading}
          title={title}
          detail={detail}
          trailing={isActive && <Icon name="return-down-back" color="accent" />}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView
      id={LISTBOX_ID}
      role={LISTBOX_ROLE}
      aria-label={t('palette.results')}
      contentContainerStyle={styles.content}
    >
      {groups.map(({ name, options }) => (
        <View key={name} role="group" aria-label={t(`palette.groups.${name}`)}>
          <Text variant="overline" aria-hidden style={styles.groupTitle}>
            {t(`palette.groups.${name}`)}
          </Text>
          {options.map(renderOption)}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  groupTitle: { padding: spacing.sm },
  option: {
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  activeOption: { backgroundColor: colors.accentWash },
}));

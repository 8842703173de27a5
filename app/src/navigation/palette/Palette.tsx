import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { useDialogStyles } from '../../components/ui/overlay/DialogFrame';
import { ModalLayer } from '../../components/ui/overlay/ModalLayer';
import { MAX_SEARCH_LENGTH } from '../../components/ui/SearchField';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { defineStyles } from '../../theme/define-styles';
import { sizes, spacing } from '../../theme/metrics';
import type { PaletteOption } from './palette-options';
import { LISTBOX_ID, PaletteResults } from './PaletteResults';
import { usePaletteSearch } from './usePaletteSearch';

const INDEX_STEP_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** An ARIA combobox: focus stays in the field, and the arrow keys move the active option. */
export function Palette({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialogStyles = useDialogStyles();
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const { groups, status } = usePaletteSearch(searchText.trim());
  const options = groups.flatMap((group) => group.options);
  const activeOption = options.find(({ id }) => id === chosenId) ?? options[0];
  const openOption = useAction(async (option: PaletteOption) => {
    await option.open();
    onClose();
  });

  function moveActiveOption(event: TextInputKeyPressEvent): void {
    const step = INDEX_STEP_BY_KEY[event.nativeEvent.key];
    if (!step || !activeOption) return;
    event.preventDefault();
    const nextOption = options.at((options.indexOf(activeOption) + step) % options.length);
    if (!nextOption) return;
    setChosenId(nextOption.id);
    document.getElementById(nextOption.id)?.scrollIntoView({ block: 'nearest' });
  }

  return (
    // With `autoFocus`, the modal could not record the element to which focus returns.
    <ModalLayer
      label={t('palette.title')}
      onShow={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <View style={[dialogStyles.container, styles.container]}>
        <View style={[dialogStyles.dialog, styles.palette]}>
          <View style={styles.field}>
            <TextField
              ref={inputRef}
              role="combobox"
              aria-autocomplete="list"
              aria-expanded={activeOption !== undefined}
              aria-controls={activeOption && LISTBOX_ID}
              aria-activedescendant={activeOption?.id}
              label={t('palette.fieldLabel')}
              placeholder={t('palette.fieldLabel')}
              hidesLabel
              icon="search-outline"
              autoComplete="off"
              autoCorrect={false}
              maxLength={MAX_SEARCH_LENGTH}
              blurOnSubmit={false}
              value={searchText}
              onChangeText={(text) => {
                setSearchText(text);
                setChosenId(undefined);
              }}
              onKeyPress={moveActiveOption}
              onSubmitEditing={() => activeOption && openOption.run(activeOption)}
              trailing={
                <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
              }
            />
          </View>
          {activeOption && (
            <PaletteResults
              // A new search starts at the top of the list.
              key={searchText}
              groups={groups}
              activeId={activeOption.id}
              onActivate={setChosenId}
              onOpen={openOption.run}
            />
          )}
          {!activeOption && status === 'complete' && (
            <Text color="secondary" isCentered style={styles.emptyMessage}>
              {t('common.noResults.message')}
            </Text>
          )}
          <Row justify="space-between" style={styles.footer}>
            <Text variant="detail" role="status">
              {status === 'complete'
                ? t('palette.resultCount', { count: options.length })
                : t(`palette.${status}`)}
            </Text>
            <Text variant="detail">{t('palette.keyHints')}</Text>
          </Row>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // Anchored at the top, so that the field stays in place while the results change.
  container: { justifyContent: 'flex-start', paddingTop: 2 * sizes.control },
  palette: { width: sizes.palette, maxHeight: sizes.palette, flexShrink: 1 },
  field: { padding: spacing.md },
  emptyMessage: { padding: spacing.xxl },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardView } from '../../hooks/useBoardView';
import { useLayout } from '../../theme/useLayout';
import { formatFloor } from '../../utils/resource-text';
import { ResourceTypeSwitch } from '../resources/ResourceTypeSwitch';
import { ChipGroup } from '../ui/ChipGroup';
import { Column, Row } from '../ui/Stack';
import { DayStepper } from './DayStepper';

/** The content width from which the floors fit between the two other controls. */
const MIN_SINGLE_ROW_WIDTH = 960;

export function BoardControls({ view, floors }: { view: BoardView; floors: string[] }): ReactNode {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useLayout();
  const { type, update } = view;
  const typeSwitch = (
    <ResourceTypeSwitch
      value={type}
      onChange={(nextType) => update({ type: nextType, floor: undefined })}
    />
  );
  const floorChips = floors.length > 1 && (
    <ChipGroup
      label={t('resources.floor')}
      options={[
        { value: null, label: t('board.allFloors') },
        ...floors.map((floor) => ({ value: floor, label: formatFloor({ type, floor }) })),
      ]}
      value={view.floor ?? null}
      onChange={(floor) => update({ floor: floor ?? undefined })}
    />
  );

  if (isCompact) {
    return (
      <Column gap="sm">
        <DayStepper view={view} />
        {typeSwitch}
        {floorChips}
      </Column>
    );
  }
  const isSingleRow = contentWidth >= MIN_SINGLE_ROW_WIDTH;
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <View style={styles.typeSwitch}>{typeSwitch}</View>
        <Column fills>{isSingleRow && floorChips}</Column>
        <View style={styles.stepper}>
          <DayStepper view={view} />
        </View>
      </Row>
      {!isSingleRow && floorChips}
    </Column>
  );
}

const styles = StyleSheet.create({ typeSwitch: { minWidth: 290 }, stepper: { minWidth: 240 } });

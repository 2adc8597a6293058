import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RecordSort, SortColumn } from '../../../domain/recordQuery';
import { AppText } from '../../components/AppText';
import { Button, type Action } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useDialogs } from '../../dialogs/useDialogs';
import { useLayout } from '../../layout';
import { SPACING, usePalette } from '../../theme';
import { COLUMNS, SORT_COLUMNS } from './columns';

type ListHeaderProps = {
  sort: RecordSort;
  onSortChange: (sort: RecordSort) => void;
  isAllSelected: boolean;
  onSelectAll: (isChecked: boolean) => void;
};

/** "Select all" and the sort controls: column headers in the table, a menu above the cards. */
export function ListHeader({ sort, onSortChange, isAllSelected, onSelectAll }: ListHeaderProps): ReactNode {
  const palette = usePalette();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const sortIcon = sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down';
  const style = [styles.header, { borderColor: palette.outline }];

  function sortByColumn(column: SortColumn): void {
    const isReversed = column === sort.column && sort.direction === 'ascending';
    onSortChange({ column, direction: isReversed ? 'descending' : 'ascending' });
  }

  if (isCompact) {
    const sortActions = SORT_COLUMNS.map((column): Action => ({
      label: column === sort.column ? `${COLUMNS[column].label}: reverse the order` : COLUMNS[column].label,
      variant: column === sort.column ? 'selected' : 'secondary',
      onPress: () => sortByColumn(column),
    }));
    return (
      <Row isWrapping style={[style, styles.compactHeader]}>
        <Checkbox isChecked={isAllSelected} onChange={onSelectAll}>
          <AppText variant="strong">Select all</AppText>
        </Checkbox>
        <Button
          label={`Sort: ${COLUMNS[sort.column].label}`}
          icon={sortIcon}
          onPress={() => dialogs.showMenu('Sort by', sortActions)}
        />
      </Row>
    );
  }

  return (
    <Row style={style}>
      <Checkbox isChecked={isAllSelected} onChange={onSelectAll} hiddenLabel="Select all" />
      {SORT_COLUMNS.map((column) => (
        <Touchable
          key={column}
          accessibilityHint={column === sort.column ? `Sorted ${sort.direction}` : 'Sorts by this column'}
          onPress={() => sortByColumn(column)}
          style={[COLUMNS[column].style, styles.title]}
        >
          <AppText variant="strong">{COLUMNS[column].label}</AppText>
          {column === sort.column && <Icon name={sortIcon} size={20} />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, borderBottomWidth: 2 },
  compactHeader: { justifyContent: 'space-between', paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
  title: { flexDirection: 'row', alignItems: 'center' },
});

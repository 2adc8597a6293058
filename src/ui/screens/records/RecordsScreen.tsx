import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { MAX_RECORD_COUNT } from '../../../domain/limits';
import { EMPTY_FILTER, queryRecords, type IndexedRecord, type RecordSort } from '../../../domain/recordQuery';
import { formatCount } from '../../../formatting/labels';
import type { ActionBarProps } from '../../components/ActionBar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useLayout } from '../../layout';
import type { ScreenProps } from '../../routes';
import { FilterBar } from './FilterBar';
import { ListActivity, ListScrollView } from './ListActivity';
import { ListHeader } from './ListHeader';
import { RecordRow } from './RecordRow';

/** After a change of filter or order, the list must not follow the row that was at its top. */
const KEEP_SCROLL_OFFSET = { disabled: true };
/** About four rows beyond each edge. A sort or "Select all" renders these again too. */
const DRAW_DISTANCE = 250;

export function RecordsScreen({ navigation, route }: ScreenProps<'Records'>): ReactNode {
  const isFreeingStorage = route.params?.isFreeingStorage === true;
  const { setup } = useServices();
  const { isCompact } = useLayout();
  const { records, recordCount, isLoaded } = useRecords();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sort, setSort] = useState<RecordSort>({
    column: 'date',
    direction: isFreeingStorage ? 'ascending' : 'descending',
  });
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());

  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(() => queryRecords(records, appliedFilter, sort), [records, appliedFilter, sort]);
  const matchingIds = useMemo(() => matches.map(({ measurement }) => measurement.id), [matches]);
  // An action never reaches a checked record that the filter hides.
  const selectedIds = matchingIds.filter((id) => checkedIds.has(id));
  const selectAll = (isChecked: boolean): void => setCheckedIds(new Set(isChecked ? matchingIds : []));
  const actions = useRecordActions(selectedIds.length > 0 ? selectedIds : matchingIds, () => selectAll(false));

  const listRef = useRef<FlashListRef<IndexedRecord>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [appliedFilter, sort]);

  const toggleRecord = useCallback((measurementId: string) => {
    setCheckedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(measurementId)) nextIds.add(measurementId);
      return nextIds;
    });
  }, []);

  const renderRow = useCallback<ListRenderItem<IndexedRecord>>(
    ({ item }) => <RecordRow record={item} isChecked={checkedIds.has(item.measurement.id)} onToggle={toggleRecord} />,
    [checkedIds, toggleRecord],
  );

  function openNewTest(): void {
    setup.prepareNewTest();
    navigation.popTo('Setup');
  }

  function getActionBarProps(): ActionBarProps {
    const { printAction, reportAction, csvAction, archiveAction, deleteAction } = actions;
    if (recordCount === 0) return { primaryAction: { label: 'New measurement', icon: 'play', onPress: openNewTest } };
    if (selectedIds.length === 0) {
      const hint = isFreeingStorage ? 'Tick the old ones to archive.' : 'Tick some for more actions.';
      return {
        status: `${formatCount(matches.length, 'record')}. ${hint}`,
        // The table's own check box has no room for a label.
        secondaryActions: isCompact
          ? []
          : [{ label: 'Select all', icon: 'checkbox-multiple-marked-outline', onPress: () => selectAll(true) }],
        primaryAction: isFreeingStorage
          ? { ...archiveAction, isDisabled: true }
          : { ...csvAction, isDisabled: matches.length === 0 },
      };
    }
    return {
      status: `${selectedIds.length} selected`,
      primaryAction: isFreeingStorage ? archiveAction : printAction,
      secondaryActions: [reportAction, csvAction, isFreeingStorage ? printAction : archiveAction, deleteAction],
    };
  }

  const emptyList = isLoaded ? (
    <EmptyState
      icon="filter-remove-outline"
      title="No record matches"
      message="Change the search or the filters."
      action={{ label: 'Clear filters', onPress: () => setFilter(EMPTY_FILTER) }}
    />
  ) : (
    <EmptyState icon="timer-sand" title="Loading…" message="Reading the records." />
  );

  return (
    <Screen title="Records" headerText={`${recordCount}/${MAX_RECORD_COUNT}`} isScrollDisabled {...getActionBarProps()}>
      {recordCount === 0 ? (
        <EmptyState
          icon="clipboard-text-outline"
          title="No records yet"
          message="Each saved test point appears here."
        />
      ) : (
        <>
          <FilterBar records={records} filter={filter} onChange={setFilter} />
          <ListHeader
            sort={sort}
            onSortChange={setSort}
            isAllSelected={matches.length > 0 && selectedIds.length === matches.length}
            onSelectAll={selectAll}
          />
          <ListActivity>
            <FlashList
              ref={listRef}
              data={matches}
              keyExtractor={({ measurement }) => measurement.id}
              renderItem={renderRow}
              renderScrollComponent={ListScrollView}
              drawDistance={DRAW_DISTANCE}
              ListEmptyComponent={emptyList}
              maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
              keyboardShouldPersistTaps="handled"
            />
          </ListActivity>
        </>
      )}
    </Screen>
  );
}

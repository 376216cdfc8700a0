import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles, SIZE, SPACE } from '../../../constants';
import { joinMetaParts, useContainerWidth } from '../../lib';
import { AppText } from '../base/AppText';
import { ContentCard } from '../base/ContentCard';
import { Icon } from '../base/Icon';
import { TouchTarget } from '../base/TouchTarget';
import { useResultList } from '../layout/use-result-list';

export interface TableColumn<Row, Key extends string = string> {
  key: Key;
  title: string;
  /** A fixed width. Without it the column takes a `flex` share of the remaining width. */
  width?: number;
  flex?: number;
  /** The column is left out of a narrower table. */
  minTableWidth?: number;
  /** Right-aligned, with tabular figures. */
  isNumeric?: boolean;
  /** A row is one button, so a cell must not contain a control. */
  renderCell: (row: Row) => ReactNode;
}

interface TableSort<Key extends string = string> {
  key: Key;
  direction: 'ascending' | 'descending';
}

interface DataTableProps<Row, Key extends string> {
  columns: readonly TableColumn<Row, Key>[];
  /** Already sorted by `sort`. */
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  onRowPress: (row: Row) => void;
  selectedRowKey?: string | null;
  sort: TableSort<Key> | null;
  onSortChange: (sort: TableSort<Key>) => void;
  onEndReached?: () => void;
  /** Changing it scrolls to the first row. */
  scrollKey?: string;
}

function getCellStyle<Row>({ width, flex = 1, isNumeric }: TableColumn<Row>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  };
}

function HeaderCell<Row, Key extends string>({
  column,
  sort,
  onSortChange,
}: { column: TableColumn<Row, Key> } & Pick<
  DataTableProps<Row, Key>,
  'sort' | 'onSortChange'
>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = sort?.key === column.key ? sort.direction : null;
  const isAscending = direction === 'ascending';

  return (
    <TouchTarget
      aria-label={joinMetaParts([
        t('common.table.sortBy', { column: column.title }),
        direction && t(`common.table.${direction}`),
      ])}
      onPress={() => onSortChange({ key: column.key, direction: isAscending ? 'descending' : 'ascending' })}
      style={getCellStyle(column)}
    >
      <AppText variant="label" color={direction ? 'primary' : 'textSecondary'} style={styles.cellText}>
        {column.title}
      </AppText>
      {direction && <Icon name={isAscending ? 'arrow-up' : 'arrow-down'} size={14} color="primary" />}
    </TouchTarget>
  );
}

function BodyCell<Row>({ column, row }: { column: TableColumn<Row>; row: Row }): ReactElement {
  const styles = useStyles();
  const content = column.renderCell(row);
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <View style={getCellStyle(column)}>
      {isText ? (
        <AppText isTabular={column.isNumeric} style={styles.cellText}>
          {content}
        </AppText>
      ) : (
        content
      )}
    </View>
  );
}

interface BodyRowProps<Row> {
  columns: readonly TableColumn<Row>[];
  row: Row;
  isSelected: boolean;
  onPress: (row: Row) => void;
}

function BodyRow<Row>({ columns, row, isSelected, onPress }: BodyRowProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <TouchTarget
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(row)}
      style={[styles.row, styles.bodyRow, isSelected && styles.selectedRow]}
      testID="table-row"
    >
      {columns.map((column) => (
        <BodyCell key={column.key} column={column} row={row} />
      ))}
    </TouchTarget>
  );
}

/** The cast restores the type parameter, which `memo` drops. */
const MemoisedBodyRow = memo(BodyRow) as typeof BodyRow;

/** A virtualised table that fills its parent. Unchanged rows skip rendering while `columns` and `onRowPress` are stable. */
export function DataTable<Row, Key extends string>({
  columns,
  rows,
  getRowKey,
  onRowPress,
  selectedRowKey,
  sort,
  onSortChange,
  onEndReached,
  scrollKey,
}: DataTableProps<Row, Key>): ReactElement {
  const styles = useStyles();
  const { width, ref, onLayout } = useContainerWidth();
  const visibleColumns = useMemo(
    () => columns.filter(({ minTableWidth = 0 }) => width >= minTableWidth),
    [columns, width],
  );
  const listProps = useResultList<Row>(scrollKey);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    const isSelected = getRowKey(row) === selectedRowKey;
    return (
      <MemoisedBodyRow columns={visibleColumns} row={row} isSelected={isSelected} onPress={onRowPress} />
    );
  }

  return (
    <ContentCard isFlush style={styles.table}>
      <View ref={ref} onLayout={onLayout} style={[styles.row, styles.headerRow]}>
        {visibleColumns.map((column) => (
          <HeaderCell key={column.key} column={column} sort={sort} onSortChange={onSortChange} />
        ))}
      </View>
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ContentCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  table: { flex: 1 },
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  headerRow: { minHeight: SIZE.touchTarget, backgroundColor: palette.inset },
  bodyRow: { minHeight: 56, paddingVertical: SPACE.sm },
  selectedRow: { backgroundColor: palette.selection },
  cellText: { flexShrink: 1 },
}));

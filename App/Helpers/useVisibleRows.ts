import {useState} from 'react';

/** The state of a "Show more" list, for rows inside a ScrollView, where a FlatList cannot be nested. */
export function useVisibleRows<Row>(rows: readonly Row[], initialRowCount: number, pageRowCount: number) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const visibleRows = rows.slice(0, rowCount);
  return {
    visibleRows,
    remainingCount: rows.length - visibleRows.length,
    showMoreRows: () => setRowCount(rowCount + pageRowCount),
  };
}

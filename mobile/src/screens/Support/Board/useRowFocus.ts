import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useShortcut } from '../useShortcut';

/** Moves the focus between the rows of `rowIds` with the arrow keys. */
export function useRowFocus(rowIds: string[], onLeaveTop: () => void) {
  const rowsById = useRef(new Map<string, View>());
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedIndex = rowIds.indexOf(focusedId ?? '');

  function focusRow(id = '') {
    rowsById.current.get(id)?.focus();
  }

  useShortcut('ArrowDown', () => focusRow(rowIds[focusedIndex + 1]), focusedIndex >= 0);
  useShortcut(
    'ArrowUp',
    () => (focusedIndex === 0 ? onLeaveTop() : focusRow(rowIds[focusedIndex - 1])),
    focusedIndex >= 0,
  );

  function getRowProps(id: string) {
    return {
      ref(row: View | null) {
        if (row) rowsById.current.set(id, row);
        else rowsById.current.delete(id);
      },
      onFocus: () => setFocusedId(id),
      onBlur: () => setFocusedId(null),
    };
  }

  return { focusRow, getRowProps };
}

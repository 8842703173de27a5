import { useEffect, useRef, useState, type RefCallback, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

interface RowFocus {
  /** For the control of a row that can take over the focus. */
  getRowRef(key: string): RefCallback<View>;
  /** For the view that takes the focus when no row is left. */
  fallbackRef: RefObject<View | null>;
  /** Focuses the row that takes the position of the first removed row, or else the last row. */
  focusRemainingRow(removedKeys: string[]): void;
}

function focusView(view: View): void {
  if (Platform.OS === 'web') view.focus();
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Keeps the keyboard or screen reader focus in a list when the focused row is removed. */
export function useRowFocus(rowKeys: string[]): RowFocus {
  const viewByKey = useRef(new Map<string | undefined, View>());
  const fallbackRef = useRef<View>(null);
  const [request, setRequest] = useState<{ key: string | undefined }>();

  // An effect runs after a confirmation sheet has closed and released the focus.
  useEffect(() => {
    if (!request) return;
    const view = viewByKey.current.get(request.key) ?? fallbackRef.current;
    if (view) focusView(view);
  }, [request]);

  return {
    fallbackRef,
    getRowRef: (key) => (view) => {
      if (view) viewByKey.current.set(key, view);
      else viewByKey.current.delete(key);
    },
    focusRemainingRow: (removedKeys) => {
      const removedIndex = rowKeys.findIndex((key) => removedKeys.includes(key));
      const remainingKeys = rowKeys.filter((key) => !removedKeys.includes(key));
      setRequest({ key: remainingKeys[removedIndex] ?? remainingKeys.at(-1) });
    },
  };
}

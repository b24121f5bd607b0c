import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, type ComponentProps, type KeyboardEvent } from 'react';
import { View, type ViewProps } from 'react-native';

/** Tab follows DOM order, which recycling shuffles. The focused cell is not moved, because it would lose the focus. */
function sortCellsOnTab({ key, currentTarget: focusedCell }: KeyboardEvent<HTMLElement>): void {
  if (key !== 'Tab') return;
  const cells = [...(focusedCell.parentElement?.children ?? [])]
    .filter((cell) => cell instanceof HTMLElement)
    .sort((first, second) => first.offsetTop - second.offsetTop || first.offsetLeft - second.offsetLeft);
  const focusedIndex = cells.indexOf(focusedCell);
  focusedCell.before(...cells.slice(0, focusedIndex));
  focusedCell.after(...cells.slice(focusedIndex + 1));
}

const CELL_KEYBOARD_PROPS = { onKeyDown: sortCellsOnTab };

function ListCell(props: ViewProps) {
  return <View {...props} {...CELL_KEYBOARD_PROPS} />;
}

/**
 * A covered screen has `display: none`, where FlashList measures each row as zero and so renders all of them.
 * A hidden Activity suspends those measurements and keeps the list's state.
 */
export function VirtualisedList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList {...props} CellRendererComponent={ListCell} />
    </Activity>
  );
}

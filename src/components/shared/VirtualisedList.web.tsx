import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, type ComponentProps } from 'react';

/**
 * A covered screen has `display: none`, where FlashList measures each row as zero and so renders all of them.
 * A hidden Activity suspends those measurements and keeps the list's state.
 */
export function VirtualisedList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList {...props} />
    </Activity>
  );
}

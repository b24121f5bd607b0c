export { FlashList as VirtualisedList } from '@shopify/flash-list';

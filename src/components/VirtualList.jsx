import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';

const DRAW_DISTANCE = 250;

/** A FlashList that paints its visible rows before it renders those beyond its edges. */
export default function VirtualList(listProps) {
  return <FlashList drawDistance={useDeferredValue(DRAW_DISTANCE, 0)} {...listProps} />;
}

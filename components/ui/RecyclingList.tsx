import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, type RefObject, use, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** FlashList throws on a layout event that arrives after its row was removed, so this drops it. */
function GuardedCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const itemCountRef = use(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent) {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** A FlashList whose rows can be removed or reordered without changing the scroll offset. */
export function RecyclingList<Item>(props: FlashListProps<Item>) {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);

  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={GuardedCell}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </ItemCountContext>
  );
}

import { useFlashListContext } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getCellTabOrderProps } from './rowTabOrder';

const DURATION_MS = 320;

interface RowIdentities {
  /** The row keys in display order. */
  keys: readonly string[];
  /** A row that moves while this changes is not animated. */
  resetKey: string;
}

export const RowIdentitiesContext = createContext<RowIdentities>({ keys: [], resetKey: '' });

/**
 * A FlashList cell that slides to its new position when its row changes index. A layout animation
 * cannot do this, because it would also animate every cell that is recycled during scrolling.
 */
export function ReorderingCell({
  index,
  children,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const listContext = useFlashListContext();
  const { keys, resetKey } = use(RowIdentitiesContext);
  const identity = `${resetKey}/${keys[index]}`;
  const cellStyle = StyleSheet.flatten(viewProps.style);
  const left = Number(cellStyle.left);
  const top = Number(cellStyle.top);
  const isInGrid = (listContext?.getRef()?.props.numColumns ?? 1) > 1;
  // FlashList keeps the `minHeight` of a grid row after a change to one column.
  const minHeight = isInGrid ? cellStyle.minHeight : undefined;
  const previousRef = useRef({ identity, index, left, top });
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { identity, index, left, top };
    if (previous.identity !== identity) {
      offsetX.set(0);
      offsetY.set(0);
    } else if (previous.index !== index) {
      offsetX.set(previous.left - left);
      offsetY.set(previous.top - top);
      offsetX.set(withTiming(0, { duration: DURATION_MS }));
      offsetY.set(withTiming(0, { duration: DURATION_MS }));
    }
  }, [identity, index, left, top, offsetX, offsetY]);

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  // The web delivers layout events from a timer, so the list may have shrunk below `index`,
  // for which FlashList's `onLayout` throws.
  function forwardLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return (
    <View
      {...viewProps}
      {...getCellTabOrderProps(index)}
      onLayout={forwardLayout}
      style={{ ...cellStyle, minHeight }}
    >
      <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

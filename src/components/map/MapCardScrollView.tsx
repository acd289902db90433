import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_WINDOW_FRACTION = 0.45;

/** Scrolls a card that large text makes too tall, so that the map stays visible above it. */
export function MapCardScrollView({ children }: PropsWithChildren): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
      {children}
    </ScrollView>
  );
}

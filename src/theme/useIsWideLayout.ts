import { useWindowDimensions } from 'react-native';

import { layout } from './tokens';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}

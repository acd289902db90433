import { createContext } from 'react';

import type { ColorName } from '@/theme';

/** The colour behind a component, for artwork whose gaps are drawn in that colour. */
export const BackdropColorContext = createContext<ColorName>('background');

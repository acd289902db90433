import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';

interface PhotoStepButtonsProps {
  index: number;
  photoCount: number;
  variant: 'raised' | 'header';
  onSelect: (index: number) => void;
  /** Rendered between the buttons. */
  children?: ReactNode;
}

/** The alternative to swiping, for a mouse, a keyboard or a screen reader. It wraps around. */
export function PhotoStepButtons({
  index,
  photoCount,
  variant,
  onSelect,
  children,
}: PhotoStepButtonsProps): ReactNode {
  if (photoCount < 2) return null;
  return (
    <>
      <IconButton
        variant={variant}
        icon="chevron-left"
        label="Previous photo"
        onPress={() => onSelect((index + photoCount - 1) % photoCount)}
      />
      {children}
      <IconButton
        variant={variant}
        icon="chevron-right"
        label="Next photo"
        onPress={() => onSelect((index + 1) % photoCount)}
      />
    </>
  );
}

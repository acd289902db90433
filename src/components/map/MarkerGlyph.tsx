import type { ReactElement } from 'react';

import { formatCount } from '@/domain/formatting';

import { ClusterGlyph, getClusterHeight } from './ClusterGlyph';
import type { MapMarker } from './mapTypes';
import { measurePin, PinGlyph, type PinGlyphProps } from './PinGlyph';

function getPinGlyphProps({ pinIds, leadPin, isSelected }: MapMarker): PinGlyphProps {
  const { icon, owner, likeInCount } = leadPin;
  return { icon, owner, likeInCount, isSelected, hiddenPinCount: pinIds.length - 1 };
}

export function getMarkerLabel({ pinIds, leadPin, showsLeadPin }: MapMarker): string {
  if (!showsLeadPin) return `Group of ${formatCount(pinIds.length, 'place')}`;
  if (pinIds.length === 1) return leadPin.accessibilityLabel;
  return `${leadPin.accessibilityLabel}, and ${formatCount(pinIds.length - 1, 'more place')}`;
}

export function getMarkerHeight(marker: MapMarker): number {
  return marker.showsLeadPin
    ? measurePin(getPinGlyphProps(marker)).height
    : getClusterHeight(marker.pinIds.length);
}

/** Anchor it at its bottom centre: a centred cluster would overlap the pin below it. */
export function MarkerGlyph({ marker }: { marker: MapMarker }): ReactElement {
  return marker.showsLeadPin ? (
    <PinGlyph {...getPinGlyphProps(marker)} />
  ) : (
    <ClusterGlyph pinCount={marker.pinIds.length} />
  );
}

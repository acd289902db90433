import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';
import type { PhotoSource } from '@/services/photoPicker';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Called after `onClose`. */
  onSelect: (source: PhotoSource) => void;
  /** Further rows, such as "Remove photo". */
  children?: ReactNode;
}

export function PhotoSourceSheet({
  onSelect,
  children,
  ...sheetProps
}: PhotoSourceSheetProps): ReactNode {
  function selectSource(source: PhotoSource): void {
    sheetProps.onClose();
    onSelect(source);
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          onPress={() => selectSource('camera')}
        />
        <ListRow
          icon="image-multiple-outline"
          title="Choose from gallery"
          onPress={() => selectSource('gallery')}
        />
        {children}
      </View>
    </Sheet>
  );
}

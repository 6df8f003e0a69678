import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeThumbnailLayout } from '../../domain/choiceLayout';
import { spacing } from '../../styles/tokens';
import { ChoiceFace, type FaceContent } from './ChoiceFace';
import { EmptySlot } from './EmptySlot';

interface ThumbnailRowProps {
  contents: readonly (FaceContent | null)[];
  width: number;
  height: number;
}

/** Shows a board's slots side by side, as decoration. */
export function ThumbnailRow({ contents, width, height }: ThumbnailRowProps) {
  const layout = useMemo(() => {
    const slotWidth = (width + spacing.sm) / contents.length - spacing.sm;
    return computeThumbnailLayout({ width: slotWidth, height }, contents);
  }, [contents, width, height]);

  return (
    <View aria-hidden style={styles.row}>
      {contents.map((content, slotIndex) =>
        content ? (
          <ChoiceFace
            key={slotIndex}
            content={content}
            layout={layout}
            variant="thumbnail"
          />
        ) : (
          <EmptySlot key={slotIndex} size={layout.size} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

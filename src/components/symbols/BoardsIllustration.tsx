import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens';
import { TemplateFace } from './TemplateFace';

const IMAGE_SIZE = 84;

export function BoardsIllustration() {
  return (
    <View aria-hidden style={styles.row}>
      <TemplateFace
        buttonKey="juice"
        imageSize={IMAGE_SIZE}
        style={[styles.face, styles.leftFace]}
      />
      <TemplateFace
        buttonKey="milk"
        imageSize={IMAGE_SIZE}
        style={[styles.face, styles.rightFace]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  face: { width: 104, height: 104, borderRadius: radii.dialog },
  leftFace: { transform: [{ rotate: '-7deg' }] },
  rightFace: { transform: [{ rotate: '7deg' }] },
});

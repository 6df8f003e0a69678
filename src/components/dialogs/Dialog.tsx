import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type Tone } from '../../styles/tokens';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

export const DIALOG_PADDING = 20;

interface DialogProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** Usually an `ActionRow`; stays visible while the content scrolls. */
  actions?: ReactNode;
  /** For content with its own virtualized list: the dialog takes the full height and does not scroll. */
  hasList?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  icon,
  tone,
  actions,
  hasList = false,
  children,
}: DialogProps) {
  const heading = (
    <View style={styles.heading}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <AppText
        variant="screenTitle"
        role="heading"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.dialog, hasList && styles.tallDialog]}>
      {hasList ? (
        <View style={[styles.content, styles.listContent]}>
          {heading}
          {children}
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={styles.scroller}
        >
          {heading}
          {children}
        </ScrollView>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  tallDialog: { flex: 1, maxHeight: 720 },
  scroller: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    padding: DIALOG_PADDING,
    paddingBottom: spacing.sm,
  },
  listContent: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  actions: {
    paddingHorizontal: DIALOG_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: DIALOG_PADDING,
  },
});

import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isUpright } from '../../domain/player/playerLayout';
import type { PortableSettings } from '../../domain/settings';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsWide } from '../../hooks/useIsWide';
import { spacing } from '../../styles/tokens';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { TryItCard } from './TryItCard';

const SIDE_CARD_SHARE = 0.46;
/** The sample board's share of the window height. */
const BOARD_SHARE = { above: 0.22, stacked: 0.28, beside: 0.42 };

interface AccessPageProps {
  title: string;
  onBack(): void;
  settings: PortableSettings;
  /** Without it, "Try it" takes direct touches even when scanning is on. */
  isScanningTried?: boolean;
  instruction: string;
  /** The options. */
  children: ReactNode;
}

/** "Try it" stays in place while the options scroll, so a slide on it is never taken for a scroll. */
export function AccessPage({
  title,
  onBack,
  settings,
  isScanningTried = false,
  instruction,
  children,
}: AccessPageProps) {
  const windowSize = useWindowDimensions();
  const contentWidth = useContentWidth();
  const isBeside = useIsWide() || !isUpright(windowSize);
  const isStacked = settings.stacksTwoButtons && isUpright(windowSize);
  const shareAbove = isStacked ? BOARD_SHARE.stacked : BOARD_SHARE.above;
  const triedSettings = useMemo(
    (): PortableSettings =>
      isScanningTried ? settings : { ...settings, scanMode: 'off' },
    [settings, isScanningTried],
  );

  return (
    <Screen title={title} onBack={onBack}>
      <View style={[styles.fill, isBeside && styles.row]}>
        <View style={[styles.tryIt, isBeside && styles.tryItBeside]}>
          <TryItCard
            width={isBeside ? contentWidth * SIDE_CARD_SHARE : contentWidth}
            boardHeight={
              windowSize.height * (isBeside ? BOARD_SHARE.beside : shareAbove)
            }
            isStacked={isStacked}
            settings={triedSettings}
            instruction={instruction}
          />
        </View>
        <View style={styles.fill}>
          <ScrollContent>{children}</ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  tryIt: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tryItBeside: { paddingRight: 0 },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { HoldRing } from '../../components/player/HoldRing';
import { getRectStyle } from '../../components/player/rectStyle';
import type { Rect } from '../../domain/geometry';
import { EXIT_HOLD_MS, type ExitState } from '../../domain/player/exitHold';
import type { SendPlayerEvent } from '../../hooks/player/usePlayerMachine';
import { playerColors } from '../../styles/playerTokens';
import { cardElevation, colors, radii, spacing } from '../../styles/tokens';

const HINT_RING_SIZE = { width: 22, height: 22 };
const RING_STROKE_WIDTH = 4;

interface ExitControlProps {
  rect: Rect;
  status: ExitState['status'];
  send: SendPlayerEvent;
}

/** The board times the hold. The hint repeats the ring, which the holding finger covers. */
export const ExitControl = memo(function ExitControlView({
  rect,
  status,
  send,
}: ExitControlProps) {
  const { t } = useTranslation();
  const isHolding = status === 'holding';
  const activate = () => send({ type: 'activation', target: 'exit' });

  return (
    <>
      {status !== 'idle' && (
        <View
          style={[
            styles.hintArea,
            getRectStyle({ ...rect, x: 0, width: rect.x - spacing.sm }),
          ]}
        >
          <View style={styles.hint}>
            {isHolding && (
              <HoldRing
                size={HINT_RING_SIZE}
                strokeWidth={RING_STROKE_WIDTH}
                durationMs={EXIT_HOLD_MS}
                color={colors.primary}
                trackColor={colors.primaryTint}
              />
            )}
            <AppText
              variant="caption"
              maxFontSizeMultiplier={1.2}
              selectable={false}
            >
              {t('player.holdToExit')}
            </AppText>
          </View>
        </View>
      )}
      <Pressable
        testID="exit"
        role="button"
        aria-label={t('player.exit')}
        onPress={activate}
        onAccessibilityTap={activate}
        style={getRectStyle(rect)}
      >
        <View style={styles.layer}>
          <Icon
            name="close"
            color={isHolding ? playerColors.caption : playerColors.exit}
          />
        </View>
        {isHolding && (
          <View style={styles.layer}>
            <HoldRing
              size={rect}
              strokeWidth={RING_STROKE_WIDTH}
              durationMs={EXIT_HOLD_MS}
              color={playerColors.caption}
              trackColor={playerColors.holdTrack}
            />
          </View>
        )}
      </Pressable>
    </>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hintArea: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...cardElevation,
  },
});

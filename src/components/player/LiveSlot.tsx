import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChoiceLayout } from '../../domain/choiceLayout';
import type { Rect } from '../../domain/geometry';
import type { SendPlayerEvent } from '../../hooks/player/usePlayerMachine';
import { playerColors, type PlayerScheme } from '../../styles/playerTokens';
import { ChoiceFace, type FaceContent } from '../choice/ChoiceFace';
import { ButtonRing, RING_WIDTH } from './ButtonRing';
import { Highlight } from './Highlight';
import { HoldRing } from './HoldRing';
import { getRectStyle } from './rectStyle';
import { ScanMarker } from './ScanMarker';

/** Keeps the ring clear of a caption. */
const CAPTIONED_OUTSET = 3;

interface LiveSlotProps {
  slotIndex: number;
  /** Undefined beyond the board's layout. */
  rect: Rect | undefined;
  content: FaceContent | null;
  label: string;
  caption: string | undefined;
  choiceLayout: ChoiceLayout;
  scheme: PlayerScheme;
  isHighlighted: boolean;
  isMarked: boolean;
  /** The duration of the hold in progress. */
  holdMs: number | null;
  send: SendPlayerEvent;
}

/** One accessibility element. Contacts are handled by the board around it. */
export const LiveSlot = memo(function LiveSlotView({
  slotIndex,
  rect,
  content,
  label,
  caption,
  choiceLayout,
  scheme,
  isHighlighted,
  isMarked,
  holdMs,
  send,
}: LiveSlotProps) {
  const isFilled = content !== null;
  const outset = caption === undefined ? RING_WIDTH : CAPTIONED_OUTSET;
  const ring = { buttonSize: choiceLayout.size, groundColor: scheme.ground };
  const innerOutset = isHighlighted ? outset - RING_WIDTH : outset;
  const activate = () => send({ type: 'activation', target: slotIndex });

  return (
    <Pressable
      testID={rect && `slot-${slotIndex}`}
      accessible={isFilled}
      focusable={isFilled}
      disabled={!isFilled}
      aria-hidden={!isFilled}
      role={isFilled ? 'button' : undefined}
      aria-label={isFilled ? label : undefined}
      accessibilityHint={caption}
      onPress={activate}
      onAccessibilityTap={activate}
      style={rect && getRectStyle(rect)}
    >
      {content && (
        <View style={styles.content}>
          <ChoiceFace
            content={content}
            layout={choiceLayout}
            variant="player"
          />
          {isHighlighted && (
            <ButtonRing
              {...ring}
              outset={outset}
              renderRing={({ radius }) => (
                <Highlight radius={radius} color={scheme.highlight} />
              )}
            />
          )}
          {isMarked && (
            <ButtonRing
              {...ring}
              outset={innerOutset}
              renderRing={shape => (
                <ScanMarker {...shape} groundColor={scheme.ground} />
              )}
            />
          )}
          {holdMs !== null && (
            <ButtonRing
              {...ring}
              outset={innerOutset}
              renderRing={shape => (
                <HoldRing
                  {...shape}
                  strokeWidth={RING_WIDTH}
                  durationMs={holdMs}
                  color={playerColors.marker}
                  trackColor={playerColors.holdTrack}
                />
              )}
            />
          )}
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});

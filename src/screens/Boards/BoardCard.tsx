import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CARD_PADDING } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ThumbnailRow } from '../../components/choice/ThumbnailRow';
import { IconButton } from '../../components/IconButton';
import { Control } from '../../components/Control';
import type { Board } from '../../domain/board';
import { clamp } from '../../domain/clamp';
import { useSlotContents } from '../../hooks/useSlotContents';
import { getButtonName } from '../../localization/formatting';
import { useAppSelector } from '../../store/hooks';
import { colors, sizes, spacing } from '../../styles/tokens';
import { DragHandle } from './DragHandle';
import type { BoardActions } from './useBoardActions';
import type { DragHandlers } from './useBoardDrag';

const MIN_THUMBNAIL_HEIGHT = 104;
const MAX_THUMBNAIL_HEIGHT = 156;
const THUMBNAIL_HEIGHT_RATIO = 0.28;

interface BoardCardProps {
  board: Board;
  width: number;
  actions: BoardActions;
  dragHandlers: DragHandlers;
}

export function BoardCard({
  board,
  width,
  actions,
  dragHandlers,
}: BoardCardProps) {
  const { t } = useTranslation();
  const contents = useSlotContents(board.slotButtonIds);
  const isStartBoard = useAppSelector(
    state => state.settings.startBoardId === board.id,
  );
  const layoutLabel = t('common.buttonCount', { count: board.layout });
  const slotNames = contents.map(content =>
    content ? getButtonName(t, content) : t('boards.emptySlot'),
  );

  return (
    <Card style={[styles.card, { width }]}>
      <Control
        label={board.name}
        accessibilityHint={`${layoutLabel}: ${slotNames.join(', ')}`}
        accessibilityActions={[
          { name: 'moveUp', label: t('boards.menu.moveUp') },
          { name: 'moveDown', label: t('boards.menu.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.moveBoard(
            board,
            board.sortIndex + (nativeEvent.actionName === 'moveUp' ? -1 : 1),
          )
        }
        onPress={() => actions.openBoard(board)}
        style={styles.body}
      >
        <View style={styles.heading}>
          <AppText variant="cardTitle" style={styles.name}>
            {board.name}
          </AppText>
          <View style={styles.chips}>
            {isStartBoard && (
              <Chip tone="success" icon="star" label={t('boards.startChip')} />
            )}
            {board.mode === 'firstThen' && (
              <Chip label={t('boards.modes.firstThen')} />
            )}
            <Chip label={layoutLabel} />
          </View>
        </View>
        <ThumbnailRow
          contents={contents}
          width={width - 2 * CARD_PADDING}
          height={clamp(
            width * THUMBNAIL_HEIGHT_RATIO,
            MIN_THUMBNAIL_HEIGHT,
            MAX_THUMBNAIL_HEIGHT,
          )}
        />
      </Control>
      <View style={[styles.corner, styles.handle]}>
        <DragHandle board={board} dragHandlers={dragHandlers} />
      </View>
      <View style={[styles.corner, styles.menu]}>
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          color={colors.secondaryText}
          label={t('boards.menu.label', { name: board.name })}
          onPress={() => actions.showBoardMenu(board)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: CARD_PADDING,
    paddingTop: 0,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 14,
    paddingHorizontal: sizes.target - CARD_PADDING,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  corner: { position: 'absolute', top: 2 },
  handle: { left: 0 },
  menu: { right: 0 },
});

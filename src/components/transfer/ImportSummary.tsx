import { useTranslation } from 'react-i18next';
import { countSetup } from '../../domain/setup';
import type { ImportedSetup } from '../../formats/importedSetup';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsShort } from '../../hooks/useIsShort';
import { useServices } from '../../hooks/useServices';
import { formatSetupCounts } from '../../localization/formatting';
import { resolveButton } from '../../services/buttonMedia';
import { colors, sizes } from '../../styles/tokens';
import { AppText } from '../AppText';
import { ThumbnailRow } from '../choice/ThumbnailRow';
import { DIALOG_PADDING } from '../dialogs/Dialog';

const THUMBNAIL_COUNT = 4;
const THUMBNAIL_HEIGHT = 80;

/** The first buttons of a file and the count of what it holds. */
export function ImportSummary({ prepared }: { prepared: ImportedSetup }) {
  const { t } = useTranslation();
  const { mediaLibrary } = useServices();
  const dialogWidth = Math.min(useContentWidth(), sizes.maxDialogWidth);
  const isShort = useIsShort();
  const { setup, groups } = prepared;
  const contents = setup.buttons
    .slice(0, THUMBNAIL_COUNT)
    .map(button => resolveButton(mediaLibrary, button));
  const recordingCount = setup.buttons.filter(
    button => button.recordingUri !== null,
  ).length;
  const counts = {
    ...formatSetupCounts(t, countSetup(setup)),
    recordings: t('transfer.import.recordingCount', { count: recordingCount }),
  };

  return (
    <>
      {contents.length > 0 && !isShort && (
        <ThumbnailRow
          contents={contents}
          width={dialogWidth - 2 * DIALOG_PADDING}
          height={THUMBNAIL_HEIGHT}
        />
      )}
      <AppText color={colors.secondaryText}>
        {recordingCount > 0
          ? t('transfer.import.contents', counts)
          : t('transfer.import.contentsWithoutRecordings', counts)}
        {setup.boards.length > groups.length &&
          ` ${t('transfer.import.split')}`}
      </AppText>
    </>
  );
}

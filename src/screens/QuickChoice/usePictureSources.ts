import { useTranslation } from 'react-i18next';
import { IMAGE_SOURCE_ICONS } from '../../components/imageSourceIcons';
import type { ImageFile } from '../../domain/buttonDraft';
import { useDialogs } from '../../hooks/useDialogs';
import { useImageChoice } from '../../hooks/useImageChoice';

const MENU_SOURCES = ['symbols', 'photos', 'clipboard'] as const;

/** The ways to get a picture for `text` other than a suggestion. */
export function usePictureSources(
  text: string,
  onImage: (image: ImageFile) => void,
) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { chooseImage, busySource } = useImageChoice(text, onImage);

  function showSourceMenu(): Promise<void> {
    return dialogs.showMenu({
      title: t('symbols.quickChoice.sourceTitle'),
      items: MENU_SOURCES.map(source => ({
        icon: IMAGE_SOURCE_ICONS[source],
        label: t(`media.sources.${source}`),
        onSelect: () => chooseImage(source),
      })),
    });
  }

  return {
    takePhoto: () => chooseImage('camera'),
    showSourceMenu,
    isBusy: busySource !== null,
  };
}

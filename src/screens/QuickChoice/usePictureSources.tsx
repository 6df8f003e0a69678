import { useTranslation } from 'react-i18next';
import { SymbolPickerDialog } from '../../components/symbols/SymbolPickerDialog';
import type { ImageFile } from '../../domain/buttonDraft';
import { useDialogs } from '../../hooks/useDialogs';
import { useImageImport } from '../../hooks/useImageImport';

/** The ways to get a picture for `text` other than a suggestion. */
export function usePictureSources(
  text: string,
  onImage: (image: ImageFile) => void,
) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { getImage, busySource } = useImageImport();

  async function deliverImage(
    request: Promise<ImageFile | null | undefined>,
  ): Promise<void> {
    const image = await request;
    if (image) {
      onImage(image);
    }
  }

  function pickSymbol() {
    return dialogs.open<ImageFile | null>(close => (
      <SymbolPickerDialog initialQuery={text} onClose={close} />
    ));
  }

  function showSourceMenu(): Promise<void> {
    return dialogs.showMenu({
      title: t('symbols.quickChoice.sourceTitle'),
      items: [
        {
          icon: 'emoticon-outline',
          label: t('media.sources.symbols'),
          onSelect: () => deliverImage(pickSymbol()),
        },
        {
          icon: 'image-outline',
          label: t('media.sources.photos'),
          onSelect: () => deliverImage(getImage('photos')),
        },
        {
          icon: 'clipboard-outline',
          label: t('media.sources.clipboard'),
          onSelect: () => deliverImage(getImage('clipboard')),
        },
      ],
    });
  }

  return {
    takePhoto: () => deliverImage(getImage('camera')),
    showSourceMenu,
    isBusy: busySource !== null,
  };
}

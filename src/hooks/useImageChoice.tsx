import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SymbolPickerDialog } from '../components/symbols/SymbolPickerDialog';
import type { ImageFile } from '../domain/buttonDraft';
import { importImage } from '../services/imageImport';
import type { ImageSourceName } from '../services/imageSources';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';
import { useToast } from './useToast';

/**
 * Gets a draft picture from any source and passes it to `onImage`, or explains
 * the failure. The symbol search starts from `text`.
 */
export function useImageChoice(
  text: string,
  onImage: (image: ImageFile) => void,
) {
  const services = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const { t } = useTranslation();
  const [busySource, setBusySource] = useState<ImageSourceName | null>(null);

  async function chooseSymbol(): Promise<void> {
    const image = await dialogs.open<ImageFile | null>(close => (
      <SymbolPickerDialog initialQuery={text} onClose={close} />
    ));
    if (image) {
      onImage(image);
    }
  }

  async function importFromSource(source: ImageSourceName): Promise<void> {
    setBusySource(source);
    const result = await importImage(services, source);
    setBusySource(null);
    if (result.status === 'imported') {
      onImage(result.image);
    }
    if (result.status !== 'failed') {
      return;
    }
    if (result.reason === 'permissionDenied') {
      await dialogs.offerSystemSettings({
        icon: 'image-off-outline',
        title: t(`media.denied.${source}`),
        message: t('media.denied.imageMessage'),
      });
    } else {
      showToast('error', t(`media.imageFailures.${result.reason}`));
    }
  }

  return {
    busySource,
    chooseImage: (source: ImageSourceName | 'symbols') =>
      source === 'symbols' ? chooseSymbol() : importFromSource(source),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageFile } from '../domain/buttonDraft';
import { importImage } from '../services/imageImport';
import type { ImageSourceName } from '../services/imageSources';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Gets a picture from the camera, the photos or the clipboard, and explains any failure. */
export function useImageImport() {
  const services = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const { t } = useTranslation();
  const [busySource, setBusySource] = useState<ImageSourceName | null>(null);

  /** Resolves with a draft file, or null when cancelled or failed. */
  async function getImage(source: ImageSourceName): Promise<ImageFile | null> {
    setBusySource(source);
    const result = await importImage(services, source);
    setBusySource(null);
    if (result.status === 'imported') {
      return result.image;
    }
    if (result.status === 'failed') {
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
    return null;
  }

  return { getImage, busySource };
}

import type { IconName } from './Icon';

export const IMAGE_SOURCE_ICONS = {
  symbols: 'emoticon-outline',
  camera: 'camera-outline',
  photos: 'image-outline',
  clipboard: 'clipboard-outline',
} satisfies Record<string, IconName>;

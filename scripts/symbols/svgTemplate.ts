import { readFileSync } from 'node:fs';
import { type CustomPlugin, optimize } from 'svgo';
import {
  SKIN_COLORS,
  SKIN_PLACEHOLDERS,
} from '../../src/domain/symbols/skinTone';
import type { SymbolSource } from './sources';

function getBodyPart(groupId = ''): keyof typeof SKIN_PLACEHOLDERS | null {
  if (groupId === 'skin-shadow') {
    return 'shadow';
  }
  if (groupId.startsWith('skin')) {
    return 'skin';
  }
  return groupId.startsWith('hair') ? 'hair' : null;
}

/** Replaces the dark tone's colours within OpenMoji's skin and hair groups. */
const insertSkinPlaceholders: CustomPlugin = {
  name: 'insertSkinPlaceholders',
  fn: () => {
    const groupIds: (string | undefined)[] = [];
    return {
      element: {
        enter: ({ attributes }) => {
          groupIds.push(attributes.id);
          const bodyPart = groupIds.map(getBodyPart).find(Boolean);
          const names = bodyPart === 'hair' ? ['fill'] : ['fill', 'stroke'];
          for (const name of names) {
            if (bodyPart && attributes[name] === SKIN_COLORS.dark[bodyPart]) {
              attributes[name] = SKIN_PLACEHOLDERS[bodyPart];
            }
          }
        },
        exit: () => {
          groupIds.pop();
        },
      },
    };
  },
};

/** Attributes that react-native-svg ignores or that have no effect in these files. */
const UNUSED_ATTRIBUTES =
  '(class|color|stop-color|marker-end|paint-order|clip-rule|stroke-miterlimit)';

/** Rounding to two decimals collapses a nearly closed arc in these symbols. */
const FULL_PRECISION_IDS = ['1F635-200D-1F4AB'];

/** Returns the minified SVG of `source`, with placeholders if it has skin tones. */
export function createSvgTemplate(source: SymbolSource): string {
  return optimize(readFileSync(source.svgPath, 'utf8'), {
    floatPrecision: FULL_PRECISION_IDS.includes(source.id) ? 4 : 2,
    plugins: [
      ...(source.hasSkinTones ? [insertSkinPlaceholders] : []),
      { name: 'removeAttrs', params: { attrs: UNUSED_ATTRIBUTES } },
      'preset-default',
    ],
  }).data;
}

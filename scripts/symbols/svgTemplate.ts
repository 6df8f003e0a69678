import { type CustomPlugin, optimize } from 'svgo';
import {
  SKIN_COLORS,
  SKIN_PLACEHOLDERS,
} from '../../src/domain/symbols/skinTone';
import { OPENMOJIS, readPackageFile } from './openMoji';

const DARK_SKIN_TONE = 5;

const DARK_VARIANT_IDS = new Map(
  OPENMOJIS.filter(({ skintone }) => skintone === DARK_SKIN_TONE).map(
    variant => [variant.skintone_base_hexcode, variant.hexcode],
  ),
);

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

/** Returns the minified SVG of `symbolId`, with placeholders if it has skin tones. */
export function createSvgTemplate(symbolId: string): string {
  const darkVariantId = DARK_VARIANT_IDS.get(symbolId);
  const source = readPackageFile(
    `openmoji/color/svg/${darkVariantId ?? symbolId}.svg`,
  );
  return optimize(source, {
    floatPrecision: 2,
    plugins: [
      ...(darkVariantId ? [insertSkinPlaceholders] : []),
      { name: 'removeAttrs', params: { attrs: UNUSED_ATTRIBUTES } },
      'preset-default',
    ],
  }).data;
}

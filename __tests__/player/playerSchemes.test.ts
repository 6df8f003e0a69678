import { getContrastRatio, SWATCHES } from '../../src/domain/color';
import { playerColors, playerSchemes } from '../../src/styles/playerTokens';

const MIN_GRAPHIC_CONTRAST = 3;

describe.each(Object.entries(playerSchemes))(
  'the %s scheme',
  (_name, { ground, highlight }) => {
    test('sets the highlight, the marker and the exit off from the ground', () => {
      const ratios = [highlight, playerColors.marker, playerColors.exit].map(
        color => getContrastRatio(color, ground),
      );

      expect(Math.min(...ratios)).toBeGreaterThan(4.5);
    });

    test('has a highlight tone that contrasts with each swatch', () => {
      const ratios = Object.values(SWATCHES).map(swatch =>
        Math.max(
          getContrastRatio(swatch, highlight),
          getContrastRatio(swatch, ground),
        ),
      );

      expect(Math.min(...ratios)).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
    });
  },
);

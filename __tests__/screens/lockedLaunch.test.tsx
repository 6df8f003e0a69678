import { relative } from 'node:path';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { renderApp } from '../../test-utils/renderApp';

test('loads no editor, import or symbol code on a locked launch', async () => {
  await renderApp({ ...DRINKS_SETUP, settings: { locked: true } });

  const loadedPaths = Object.keys(require.cache)
    .map(path => relative(process.cwd(), path))
    .filter(path => path.startsWith('src/'));

  expect(loadedPaths).toContain('src/screens/Player/PlayerScreen.tsx');
  expect(
    loadedPaths.filter(path =>
      /screens\/(?!Player|Recovery)|\/(formats|generated|symbols|transfer)\//.test(
        path,
      ),
    ),
  ).toEqual([]);
});

import symbolImages from '../../src/generated/symbolImages.json';
import { loadSymbolCatalog } from '../../src/services/symbolCatalog';
import { buildPrintDocument } from '../../src/store/printThunks';
import { writeExportFile } from '../../src/store/transfer/exportThunks';
import { prepareImport } from '../../src/store/transfer/importThunks';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { createBoard, createButton } from '../../test-utils/factories';
import { launchStore, seedStorage } from '../../test-utils/launchStore';
import { readButtonSvg } from '../../test-utils/symbolFiles';

const TASK = { signal: new AbortController().signal, onProgress: () => {} };

async function createDeviceWithSymbols(symbolIds: string[]) {
  const catalog = await loadSymbolCatalog('en');
  const services = createFakeServices();
  const buttons = symbolIds.map(id =>
    createButton({
      text: id,
      imageUri: `${id}.svg`,
      imageWidth: 72,
      imageHeight: 72,
    }),
  );
  for (const id of symbolIds) {
    await services.fileSystem.writeBytes(
      `${services.fileSystem.mediaDirectory}/${id}.svg`,
      Buffer.from(catalog.getSymbol(id).svg),
    );
  }
  const boards = buttons.map(button =>
    createBoard([button], { name: button.text.slice(0, 30), id: button.text }),
  );
  seedStorage(services, { buttons, boards });
  return { services, catalog, boards };
}

test.each([
  ['bundle', Object.keys(symbolImages.svgTemplates)],
  ['obz', symbolImages.symbolIdsByCategory.everyday],
] as const)(
  'symbols are unchanged by a %s export and import',
  async (format, symbolIds) => {
    const { services: source, catalog } =
      await createDeviceWithSymbols(symbolIds);
    const target = createFakeServices();

    const { path } = await launchStore(source).dispatch(
      writeExportFile({ format, boardId: null, name: 'Symbols' }, TASK),
    );
    const uri = target.documents.addExternalFile(
      source.fileSystem.getBytes(path),
    );
    const { setup } = await launchStore(target).dispatch(
      prepareImport(uri, TASK),
    );

    const unchangedButtons = setup.buttons.filter(
      button =>
        readButtonSvg(target, button) === catalog.getSymbol(button.text).svg,
    );
    expect(unchangedButtons.length).toBe(symbolIds.length);
  },
);

test('a printed board embeds its symbol', async () => {
  const { services, catalog, boards } = await createDeviceWithSymbols([
    'swing',
  ]);
  const captionTexts = { first: 'First', then: 'Then', finally: 'Finally' };

  const printDocument = await launchStore(services).dispatch(
    buildPrintDocument(
      { name: 'Swing', boards, paper: 'a4', captionTexts },
      TASK,
    ),
  );

  const base64 = Buffer.from(catalog.getSymbol('swing').svg).toString('base64');
  expect(printDocument?.html).toContain(`data:image/svg+xml;base64,${base64}`);
});

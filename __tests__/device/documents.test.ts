import { native } from '../../test-utils/libraries/mockLibraries';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking, Platform } from 'react-native';
import { createDocuments } from '../../src/services/device/documents';
import { addFile, files } from '../../test-utils/libraries/fs';

const INBOX_DIRECTORY = '/app/Documents/Inbox';
const OUTPUT_PATH = '/app/Caches/sayso/import/Goûter 100%.json';
const BYTES = Uint8Array.of(123, 125);

/** Returns the URI with which the platform hands over a file. */
function addExternalFile(fileName: string): string {
  const escapedName = encodeURIComponent(fileName);
  if (Platform.OS === 'ios') {
    addFile(`${INBOX_DIRECTORY}/${fileName}`, BYTES);
    return `file://${INBOX_DIRECTORY}/${escapedName}`;
  }
  files.set(`content://drive/${escapedName}`, BYTES);
  return `content://drive/${escapedName}`;
}

function setLaunchUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

async function subscribe(documents = createDocuments()) {
  const uris: string[] = [];
  const unsubscribe = documents.subscribeToOpenedFiles(uri => uris.push(uri));
  await flushPromises();
  return { documents, uris, unsubscribe };
}

beforeEach(() => setLaunchUrl(null));

describe('pickFile', () => {
  test('resolves with the chosen URI', async () => {
    const uri = addExternalFile('setup.json');
    native.dialogs.pickerResult = { uri };

    expect(await createDocuments().pickFile()).toBe(uri);
  });

  test('resolves with null on cancel', async () => {
    expect(await createDocuments().pickFile()).toBeNull();
  });

  test('rejects on any other failure', async () => {
    native.dialogs.pickerResult = { errorCode: 'NULL_PRESENTER' };

    await expect(createDocuments().pickFile()).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });
});

describe('copyExternalFile', () => {
  test('copies a file whose name is escaped in its URI', async () => {
    const uri = addExternalFile('École #2.json');

    await createDocuments().copyExternalFile(uri, OUTPUT_PATH);

    expect(files.get(OUTPUT_PATH)).toEqual(BYTES);
  });

  if (Platform.OS === 'ios') {
    test('leaves no Inbox copy', async () => {
      const uri = addExternalFile('setup.json');

      await createDocuments().copyExternalFile(uri, OUTPUT_PATH);

      expect([...files.keys()]).toEqual([OUTPUT_PATH]);
    });
  }
});

describe('subscribeToOpenedFiles', () => {
  test('delivers the launch file, then later files', async () => {
    const expectedUris = ['a.json', 'b.obz'].map(addExternalFile);
    setLaunchUrl(expectedUris[0]);
    const { uris } = await subscribe();

    emitUrl(expectedUris[1]);

    expect(uris).toEqual(expectedUris);
  });

  test('does not deliver the launch file to a second subscription', async () => {
    setLaunchUrl(addExternalFile('setup.json'));
    const first = await subscribe();
    first.unsubscribe();

    const second = await subscribe(first.documents);

    expect(second.uris).toEqual([]);
  });

  test('keeps the launch file when a subscription ends before it is known', async () => {
    const uri = addExternalFile('setup.json');
    setLaunchUrl(uri);
    const documents = createDocuments();
    documents.subscribeToOpenedFiles(jest.fn())();

    expect((await subscribe(documents)).uris).toEqual([uri]);
  });

  test('delivers a file each time the user opens it', async () => {
    const uri = addExternalFile('setup.json');
    setLaunchUrl(uri);
    const { uris } = await subscribe();

    emitUrl(uri);

    expect(uris).toEqual([uri, uri]);
  });

  test('ignores a URL that is not a handed-over file', async () => {
    const { uris } = await subscribe();

    emitUrl('https://example.com/setup.json');

    expect(uris).toEqual([]);
  });

  if (Platform.OS === 'android') {
    test('ignores the URL of a private file', async () => {
      setLaunchUrl('file:///app/Documents/media/photo.jpg');

      expect((await subscribe()).uris).toEqual([]);
    });
  } else {
    test('removes Inbox copies other than the launch file', async () => {
      addExternalFile('opened while locked.json');
      setLaunchUrl(addExternalFile('École.json'.normalize('NFD')));

      await subscribe();

      expect([...files.keys()].map(path => path.normalize())).toEqual([
        `${INBOX_DIRECTORY}/École.json`,
      ]);
    });
  }
});

describe('shareFile', () => {
  beforeEach(() => addFile(OUTPUT_PATH, BYTES));

  test('shares a file whose name needs escaping', async () => {
    const type = 'application/json';

    expect(await createDocuments().shareFile(OUTPUT_PATH, type)).toBe(true);
    expect(native.dialogs.sharedFiles).toEqual([
      { path: OUTPUT_PATH, type, text: '{}' },
    ]);
  });

  test('resolves with false on cancel', async () => {
    native.dialogs.shouldCancelSharing = true;

    expect(
      await createDocuments().shareFile(OUTPUT_PATH, 'application/json'),
    ).toBe(false);
  });
});

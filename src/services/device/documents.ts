import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import type { Documents } from '../documents';
import { getErrorCode } from './errorCode';
import { fileSystem, moveToPath, removeTemporaryFiles } from './fileSystem';
import { convertUriToPath, getFileName } from './paths';
import { shareFile } from './shareFile';

/** iOS copies every opened file here, also one that a locked app then ignores. */
const INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;

/** Any Android app can send any URL, including the `file:` URL of a private file. */
function isOpenedFileUri(url: string): boolean {
  return url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://');
}

async function pickFile(): Promise<string | null> {
  try {
    // Providers label JSON and OBZ inconsistently; the importer checks the content.
    const [file] = await pick({ type: types.allFiles });
    return file.uri;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** iOS has already made a copy for this app, which is moved; Android gives a `content:` URI. */
function copyExternalFile(uri: string, outputPath: string): Promise<void> {
  return Platform.OS === 'ios'
    ? moveToPath(convertUriToPath(uri), outputPath)
    : fileSystem.copyFile(uri, outputPath);
}

function clearInbox(retainedUris: ReadonlySet<string>): Promise<void> {
  // iOS decomposes accents in URLs, while the file library lists composed names.
  const isRetained = (fileName: string) =>
    [...retainedUris].some(
      uri => getFileName(convertUriToPath(uri)).normalize('NFC') === fileName,
    );
  return removeTemporaryFiles(INBOX_DIRECTORY, name => !isRetained(name));
}

export function createDocuments(): Documents {
  const deliveredUris = new Set<string>();

  function subscribeToOpenedFiles(listener: (uri: string) => void) {
    let isSubscribed = true;

    function deliverUrl(url: string): void {
      if (isOpenedFileUri(url)) {
        deliveredUris.add(url);
        listener(url);
      }
    }

    // Each subscription asks again, because Android can start a new activity
    // with another file while this runtime lives on.
    async function deliverLaunchUrl(): Promise<void> {
      const url = await Linking.getInitialURL().catch(() => null);
      if (!isSubscribed) {
        return;
      }
      if (url && !deliveredUris.has(url)) {
        deliverUrl(url);
      }
      if (Platform.OS === 'ios') {
        await clearInbox(deliveredUris);
      }
    }

    const subscription = Linking.addEventListener('url', ({ url }) =>
      deliverUrl(url),
    );
    void deliverLaunchUrl();
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  return { pickFile, subscribeToOpenedFiles, copyExternalFile, shareFile };
}

import type { Documents } from '../../src/services/documents';
import type { BrowserFileSystem } from './browserFileSystem';
import { chooseFile } from './fileInput';

/** A download stands in for the share sheet, and dropping a file on the page for "Open with". */
export function createBrowserDocuments(
  fileSystem: BrowserFileSystem,
): Documents {
  return {
    async pickFile() {
      const file = await chooseFile();
      return file && URL.createObjectURL(file);
    },
    subscribeToOpenedFiles(listener) {
      const subscription = new AbortController();
      const { signal } = subscription;
      const openDroppedFile = (event: DragEvent) => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) {
          listener(URL.createObjectURL(file));
        }
      };
      window.addEventListener('dragover', event => event.preventDefault(), {
        signal,
      });
      window.addEventListener('drop', openDroppedFile, { signal });
      return () => subscription.abort();
    },
    async copyExternalFile(objectUrl, outputPath) {
      const response = await fetch(objectUrl);
      await fileSystem.writeBlob(outputPath, await response.blob());
    },
    async shareFile(path, mimeType) {
      const link = document.createElement('a');
      const blob = new Blob([fileSystem.getBlob(path)], { type: mimeType });
      link.href = URL.createObjectURL(blob);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      return true;
    },
  };
}

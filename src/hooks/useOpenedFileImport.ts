import { useEffect, useEffectEvent } from 'react';
import { useImport } from './useImport';
import { useServices } from './useServices';

/** Imports the files that other apps open in Sayso, one after another. */
export function useOpenedFileImport(): void {
  const { documents } = useServices();
  const importFile = useEffectEvent(useImport().importFile);

  useEffect(() => {
    let lastImport = Promise.resolve();
    return documents.subscribeToOpenedFiles(uri => {
      lastImport = lastImport.then(() => importFile(uri));
    });
  }, [documents]);
}

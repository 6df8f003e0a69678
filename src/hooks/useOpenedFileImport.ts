import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useImport } from './useImport';
import { useServices } from './useServices';

/**
 * Imports the files that other apps open in Sayso, one after another. It first
 * returns to the calling screen, so that no editor or Player outlives its data.
 */
export function useOpenedFileImport(): void {
  const { documents } = useServices();
  const navigation = useNavigation();
  const { importFile } = useImport();

  const importWhenFocused = useEffectEvent(async (uri: string) => {
    if (!navigation.isFocused()) {
      // An editor with changes asks first, and the import waits until it is left.
      await new Promise<void>(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.dispatch(StackActions.popTo('Tabs'));
      });
    }
    await importFile(uri);
  });

  useEffect(() => {
    let lastImport = Promise.resolve();
    return documents.subscribeToOpenedFiles(uri => {
      lastImport = lastImport.then(() => importWhenFocused(uri));
    });
  }, [documents]);
}

import { convertPathToUri } from './paths';

export async function shareFile(
  path: string,
  mimeType: string,
): Promise<boolean> {
  const { default: Share } = await import('react-native-share');
  const { success } = await Share.open({
    url: convertPathToUri(path),
    type: mimeType,
    failOnCancel: false,
  });
  return success;
}

import { Platform } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';

/** Those in the Podfile and the Android manifest. */
const DECLARED_PERMISSIONS =
  Platform.OS === 'ios'
    ? ['ios.permission.CAMERA', 'ios.permission.MICROPHONE']
    : ['android.permission.RECORD_AUDIO'];

/** Fake of react-native-permissions. */
export class FakePermissions {
  status: PermissionStatus = 'granted';

  async request(permission: string): Promise<PermissionStatus> {
    return DECLARED_PERMISSIONS.includes(permission)
      ? this.status
      : 'unavailable';
  }
}

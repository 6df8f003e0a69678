import { existsSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/domain/settings';

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

if (Platform.OS === 'ios') {
  const project = readText('ios/Sayso.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Sayso/Info.plist');

  test('both configurations have the version of package.json', () => {
    expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('every registered Lexend font is a resource that npm installs', () => {
    const installedNames = listMatches(
      project,
      /path = (\w+\/Lexend\w+\.ttf);/g,
    )
      .filter(path =>
        existsSync(`node_modules/@expo-google-fonts/lexend/${path}`),
      )
      .map(path => path.split('/')[1]);

    expect(installedNames).toEqual(listMatches(infoPlist, /(Lexend\w+\.ttf)/g));
  });

  test.each(LANGUAGES)(
    'every permission text is translated into %s',
    language => {
      const strings = readText(`ios/Sayso/${language}.lproj/InfoPlist.strings`);
      const keyPattern = /(NS\w+UsageDescription)/g;

      expect(listMatches(strings, keyPattern)).toEqual(
        listMatches(infoPlist, keyPattern),
      );
    },
  );
} else {
  const sourceDirectory = 'android/app/src';

  test('the app has the version of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  test('the release manifest removes the INTERNET permission', () => {
    expect(readText(`${sourceDirectory}/release/AndroidManifest.xml`)).toMatch(
      /permission\.INTERNET"\s+tools:node="remove"/,
    );
  });

  test('connecting a switch or keyboard does not restart the activity', () => {
    const manifest = readText(`${sourceDirectory}/main/AndroidManifest.xml`);
    const [configChanges] = listMatches(manifest, /configChanges="(.+?)"/g);

    expect(configChanges.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('every interface language is declared', () => {
    const config = readText(
      `${sourceDirectory}/main/res/xml/locales_config.xml`,
    );

    expect(new Set(listMatches(config, /android:name="(.+?)"/g))).toEqual(
      new Set(LANGUAGES),
    );
  });
}

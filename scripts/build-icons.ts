// Renders assets/icon.svg to the launcher and launch-screen images of both native projects.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

interface IconFile {
  path: string;
  sidePx: number;
  /** CSS applied to the SVG. */
  style: string;
}

const IOS_CATALOG = 'ios/Sayso/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LAUNCH_ICON_DP = 112;

/** iOS rounds the corners itself and refuses an icon with transparency. */
const SQUARE_STYLE = '#background { rx: 0 }';
/** An adaptive icon's mask can hide all but a circle of 66 dp in 108. */
const FOREGROUND_STYLE = `
  #background { display: none }
  #buttons { transform: scale(0.66); transform-origin: center }`;

function listIconFiles(): IconFile[] {
  const androidFiles = Object.entries(ANDROID_DENSITIES).flatMap(
    ([density, scale]) => [
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        sidePx: 48 * scale,
        style: '',
      },
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        sidePx: 108 * scale,
        style: FOREGROUND_STYLE,
      },
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
        sidePx: 108 * scale,
        style: `${FOREGROUND_STYLE} #chosen, #other { fill: white }`,
      },
      {
        path: `${ANDROID_RESOURCES}/drawable-${density}/launch_icon.png`,
        sidePx: LAUNCH_ICON_DP * scale,
        style: '',
      },
    ],
  );
  const iosLaunchFiles = [2, 3].map(scale => ({
    path: `${IOS_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sidePx: LAUNCH_ICON_DP * scale,
    style: '',
  }));
  const iosAppIcon = {
    path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    sidePx: 1024,
    style: SQUARE_STYLE,
  };
  return [iosAppIcon, ...iosLaunchFiles, ...androidFiles];
}

async function buildIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
  });
  try {
    const page = await browser.newPage();
    for (const { path, sidePx, style } of listIconFiles()) {
      await page.setViewportSize({ width: sidePx, height: sidePx });
      await page.setContent(
        `<style>svg { position: fixed; inset: 0; width: 100%; height: 100% } ${style}</style>${svg}`,
      );
      await page.screenshot({ path, omitBackground: style !== SQUARE_STYLE });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();

import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const projectDirectory = join(__dirname, '..');

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
      { encoding: 'utf8' },
    ).trim()
  );
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: join(projectDirectory, 'test-results', String(port)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  webServer: {
    command: `npm run build:preview && npx vite preview --config dev/vite.config.mts --port ${port} --strictPort`,
    cwd: projectDirectory,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});

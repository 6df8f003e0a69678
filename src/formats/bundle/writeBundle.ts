import type { ExportContent, ExportContext, ExportSummary } from '../io';
import { exportMedia } from '../media/exportMedia';
import { encodeUtf8 } from '../utf8';
import { BUNDLE_FORMAT_VERSION } from './bundleSchema';

/** Returns the JSON of `fields` without its braces. */
function formatFields(fields: object): string {
  return JSON.stringify(fields).slice(1, -1);
}

/** Writes `media` before the buttons, because it decides which references remain. */
export async function writeBundle(
  { setup, settings, timestamp }: ExportContent,
  context: ExportContext,
): Promise<ExportSummary> {
  const writeText = (text: string) => context.write(encodeUtf8(text));
  const header = {
    formatVersion: BUNDLE_FORMAT_VERSION,
    exportedAt: timestamp,
  };
  await writeText(`{${formatFields(header)},"media":[`);

  let separator = '';
  const { buttons, missingMediaCount } = await exportMedia(
    setup.buttons,
    context,
    async (id, { bytes, description: { kind, mime } }) => {
      const fields = formatFields({ id, kind, mime });
      // Base64 needs no escaping, so it bypasses JSON.stringify.
      const base64 = context.encodeBase64(bytes);
      await writeText(`${separator}\n{${fields},"base64":"${base64}"}`);
      separator = ',';
    },
  );

  const records = {
    buttons,
    boards: setup.boards,
    settings: settings ?? undefined,
  };
  await writeText(`\n],${formatFields(records)}}\n`);
  return { missingMediaCount };
}

/** Opens the browser's file chooser. Resolves with null on cancel. */
export function chooseFile(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'capture'>> = {},
): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', ...attributes });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

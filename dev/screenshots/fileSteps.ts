import type {AppPage} from '../browser/appPage';

/** Presses the button that opens the file picker, and waits until the screen names the file. */
export async function pickFile(
  app: AppPage,
  buttonLabel: string,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonLabel);
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
  await app.waitForText(name);
}

export function selectColumn(app: AppPage, fieldLabel: string, name: string): Promise<void> {
  return app.pressLocator(
    app.page.getByRole('radiogroup', {name: fieldLabel}).getByRole('radio', {name}),
  );
}

import { expect, type Page } from '@playwright/test';

import { getButton } from './actions';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function sendDocuments(page: Page, files: ChosenFile[]): Promise<void> {
  await getButton(page, 'Attach').tap();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Document').tap()]);
  await fileChooser.setFiles(files);
}

/** Presses the microphone, and keeps it pressed. */
export async function pressRecordButton(page: Page): Promise<void> {
  await getButton(page, 'Record a voice message').hover();
  await page.mouse.down();
}

/** Holds the microphone until the timer shows at least `seconds`, which is at most 9. */
export async function holdRecordButton(page: Page, seconds: number): Promise<void> {
  await page.context().grantPermissions(['microphone']);
  await pressRecordButton(page);
  await expect(page.getByRole('timer')).toHaveText(new RegExp(`0:(0[${seconds}-9]|[1-4])`), { timeout: 20_000 });
}

export async function slideUpToCancel(page: Page): Promise<void> {
  await page.mouse.move(300, 300, { steps: 4 });
  await expect(page.getByText('Release to cancel')).toBeVisible();
}

/** Records about two seconds of a slow pan across a JPEG, with the browser's encoder. */
export async function createVideo(page: Page, image: Buffer): Promise<ChosenFile> {
  const bytes = await page.evaluate(
    async (imageUrl) => {
      const bitmap = await createImageBitmap(await (await fetch(imageUrl)).blob());
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
      const drawFrame = (index: number) => canvas.getContext('2d')?.drawImage(bitmap, -index, -60, 680, 480);
      drawFrame(0);
      const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
      const recordedBlob = new Promise<Blob>((resolve) => (recorder.ondataavailable = (event) => resolve(event.data)));
      recorder.start();
      for (let index = 1; index <= 40; index += 1) {
        await new Promise((resolve) => setTimeout(resolve, 50));
        drawFrame(index);
      }
      recorder.stop();
      return Array.from(new Uint8Array(await (await recordedBlob).arrayBuffer()));
    },
    `data:image/jpeg;base64,${image.toString('base64')}`,
  );
  return { name: 'Summit.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

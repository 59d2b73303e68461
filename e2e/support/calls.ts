import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openChat } from './actions';

declare global {
  interface Window {
    recordedConnections: RTCPeerConnection[];
    recordedTracks: MediaStreamTrack[];
  }
}

/** Grants the camera and microphone, and records the peer connections and tracks that the app opens. */
export async function enableCalls(page: Page): Promise<Page> {
  await page.context().grantPermissions(['camera', 'microphone']);
  await page.evaluate(() => {
    window.recordedConnections = [];
    window.recordedTracks = [];
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Connection, [configuration]: RTCConfiguration[]) {
        const connection = new Connection(configuration);
        window.recordedConnections.push(connection);
        return connection;
      },
    });
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.recordedTracks.push(...stream.getTracks());
      return stream;
    };
  });
  return page;
}

/** Returns the statistics reports of one `type` from all of the page's peer connections. */
export function listReports<Report>(page: Page, type: RTCStatsType): Promise<Report[]> {
  return page.evaluate(async (expectedType) => {
    const statistics = await Promise.all(window.recordedConnections.map((connection) => connection.getStats()));
    // A report's id is unique only within its connection.
    const reports = statistics.flatMap((entries, index) =>
      Array.from(entries.values(), (report: RTCStats & Report) => ({ ...report, id: `${index}:${report.id}` })),
    );
    return reports.filter((report) => report.type === expectedType);
  }, type);
}

export function countLiveTracks(page: Page): Promise<number> {
  return page.evaluate(() => window.recordedTracks.filter(({ readyState }) => readyState === 'live').length);
}

export function getRemoteVideos(scope: Page | Locator): Locator {
  return scope.getByTestId('remote-picture').locator('video');
}

export function countDecodedFrames(video: Locator): Promise<number> {
  return video.evaluate((element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames);
}

export async function expectFramesToRise(video: Locator): Promise<void> {
  const frameCount = await countDecodedFrames(video);
  await expect.poll(() => countDecodedFrames(video), { timeout: 30_000 }).toBeGreaterThan(frameCount + 3);
}

/** Alice calls Bob from their conversation. */
export async function callBob(callerPage: Page, buttonName: 'Voice call' | 'Video call'): Promise<void> {
  await openChat(callerPage, 'Bob');
  await getButton(callerPage, buttonName).tap();
}

export async function acceptCall(page: Page): Promise<void> {
  await getButton(page, 'Accept').tap();
  await expect(page.getByRole('timer')).toBeVisible({ timeout: 30_000 });
}

import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** Set by `trackPeerConnections`, oldest first. */
    peerConnections: RTCPeerConnection[];
  }
}

// Chromium's fake microphone beeps twice a second.
const ENERGY_WINDOW_MS = 1_200;

/** Records each RTCPeerConnection that the page creates until it reloads. */
export function trackPeerConnections(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Original, [configuration]) {
        const connection = new Original(configuration);
        window.peerConnections.push(connection);
        return connection;
      },
    });
  });
}

/** Lists the statistics of one `type` of the page's newest connection. */
export function listStats(page: Page, type: RTCStatsType): Promise<Record<string, unknown>[]> {
  return page.evaluate(async (statsType) => {
    const entries: Record<string, unknown>[] = [];
    (await window.peerConnections.at(-1)?.getStats())?.forEach((entry) => entries.push(entry));
    return entries.filter((entry) => entry.type === statsType);
  }, type);
}

/** Returns the energy of the audio that the page receives during the next measuring window. */
export async function measureReceivedEnergy(page: Page): Promise<number> {
  const readEnergy = async (): Promise<number> =>
    Number((await listStats(page, 'inbound-rtp'))[0]?.totalAudioEnergy);
  const initialEnergy = await readEnergy();
  await page.waitForTimeout(ENERGY_WINDOW_MS);
  return (await readEnergy()) - initialEnergy;
}

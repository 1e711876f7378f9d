import { createChatFixture } from './fake-client';
import { createListing } from './listings';

export function createPage(providers, nextCursor = null) {
  return { providers, nextCursor, isTruncated: false };
}

/** A signed-in user whose every search returns `providers`. */
export async function createDirectoryFixture(providers = [createListing()]) {
  const { client, server } = await createChatFixture();
  server.callables.searchProviders = () => createPage(providers);
  server.callables.getProvider = ({ providerId }) => providers.find(({ id }) => id === providerId);
  return { client, server, listSearches: () => client.connection.listRequests('searchProviders') };
}

export function denyLocation({ device }) {
  device.location.hasPermission = async () => false;
  device.location.requestPermission = async () => false;
}

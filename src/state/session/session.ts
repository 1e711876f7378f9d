import type { Account } from '@domain/user';

import type { Backend } from '@/lib/backend/backend';
import { startChatClient } from '@/lib/chat/chat-client';
import { openDatabase } from '@/lib/database/database';
import { MIGRATIONS } from '@/lib/database/migrations';
import { createMediaClient } from '@/lib/media/media-client';
import { createUserStorage } from '@/lib/session/local-data';
import type { SessionScope } from '@/lib/session/session-scope';
import { createTaskScope } from '@/lib/tasks/task-scope';
import type { DeviceServices } from '@/platform/services';

import { type AccountStore, createAccountStore } from '../account/account.store';
import type { DeviceStatusStore } from '../application/device-status.store';
import { type BusinessStore, createBusinessStore } from '../business/business.store';
import { type CallsStore, createCallsStore } from '../calls/calls.store';
import { type ChatsStore, createChatsStore } from '../chat/chats.store';
import { createDraftsStore, type DraftsStore } from '../chat/drafts.store';
import { type ChatSearchStore, createChatSearchStore } from '../chat/search.store';
import { createThreadStore } from '../chat/thread.store';
import { createThreadRegistry, type ThreadRegistry } from '../chat/thread-registry';
import { createVoiceDraftsStore, type VoiceDraftsStore } from '../chat/voice-drafts.store';
import { type ContactsStore, createContactsStore } from '../contacts/contacts.store';
import { type CategoriesStore, createCategoriesStore } from '../directory/categories.store';
import { createDirectoryStore, type DirectoryStore } from '../directory/directory.store';
import { createPlacesStore, type PlacesStore } from '../directory/places.store';
import { createLocationStore, type LocationStore } from '../location/location.store';
import { createDownloadsStore, type DownloadsStore } from '../media/downloads.store';
import { createGalleryStore, type GalleryStore } from '../media/gallery.store';
import { startOrphanedFileRemoval } from '../media/orphaned-files';
import { createPhotosStore, type PhotosStore } from '../media/photos.store';
import type { PreferencesStore } from '../preferences/preferences.store';
import {
  createQuickRepliesStore,
  type QuickRepliesStore,
} from '../quick-replies/quick-replies.store';
import { createReviewsStore, type ReviewsStore } from '../reviews/reviews.store';
import { type BlocksStore, createBlocksStore } from '../safety/blocks.store';
import { createReportsStore, type ReportsStore } from '../safety/reports.store';
import { createSavedStore, type SavedStore } from '../saved/saved.store';
import { createVisitsStore, type VisitsStore } from '../visits/visits.store';

export interface SignedInUser {
  userId: string;
  /** The account at the time of sign-in. */
  account: Account;
}

/** Everything that belongs to one signed-in user. */
export interface Session extends ThreadRegistry {
  userId: string;
  account: AccountStore;
  blocks: BlocksStore;
  calls: CallsStore;
  business: BusinessStore;
  categories: CategoriesStore;
  chats: ChatsStore;
  contacts: ContactsStore;
  directory: DirectoryStore;
  downloads: DownloadsStore;
  drafts: DraftsStore;
  gallery: GalleryStore;
  location: LocationStore;
  photos: PhotosStore;
  reports: ReportsStore;
  places: PlacesStore;
  quickReplies: QuickRepliesStore;
  reviews: ReviewsStore;
  saved: SavedStore;
  visits: VisitsStore;
  voiceDrafts: VoiceDraftsStore;
  createChatSearch: () => ChatSearchStore;
  /** Stops all background work and closes the database. */
  close: () => Promise<void>;
}

interface SessionOptions {
  user: SignedInUser;
  device: DeviceServices;
  backend: Backend;
  deviceStatus: DeviceStatusStore;
  preferences: PreferencesStore;
  /** Called when the server reports that the account no longer exists. */
  onRevoked: () => void;
}

export async function createSession(options: SessionOptions): Promise<Session> {
  const { user, device, backend, deviceStatus, preferences, onRevoked } = options;
  const { userId } = user;
  const database = await openDatabase(await device.databaseFiles.open(userId), MIGRATIONS);
  const userStorage = createUserStorage(device, userId);
  const tasks = createTaskScope(device.crashReporter);
  const scope: SessionScope = { userId, backend, device, database, userStorage, tasks };

  const blocks = createBlocksStore(scope);
  const account = createAccountStore(scope, {
    initialAccount: user.account,
    preferences,
    onRevoked,
  });
  const mediaClient = createMediaClient(scope);
  const chatClient = startChatClient(scope, mediaClient);
  const chats = createChatsStore(scope, chatClient, blocks);
  const contacts = createContactsStore(scope, { user, blocks, deviceStatus });
  const downloads = createDownloadsStore(scope, mediaClient, deviceStatus);
  const location = createLocationStore(scope, deviceStatus);
  startOrphanedFileRemoval(scope, { chatClient, mediaClient, downloads });
  const directory = createDirectoryStore(scope, { blocks, location, deviceStatus });

  return {
    userId,
    account,
    blocks,
    calls: createCallsStore(scope, preferences),
    business: createBusinessStore(scope, mediaClient, deviceStatus),
    categories: createCategoriesStore(scope),
    chats,
    contacts,
    directory,
    downloads,
    drafts: createDraftsStore(scope),
    gallery: createGalleryStore(tasks, chatClient),
    location,
    photos: createPhotosStore(scope, mediaClient),
    reports: createReportsStore(scope),
    places: createPlacesStore(scope),
    quickReplies: createQuickRepliesStore(scope),
    reviews: createReviewsStore(scope, directory),
    saved: createSavedStore(scope, deviceStatus),
    visits: createVisitsStore(scope, chatClient),
    voiceDrafts: createVoiceDraftsStore(scope),
    ...createThreadRegistry((id) => createThreadStore(scope, chatClient, id)),
    createChatSearch: () => createChatSearchStore(scope, { chatClient, contacts, blocks }),
    async close() {
      tasks.dispose();
      userStorage.disableWrites();
      await database.close();
    },
  };
}

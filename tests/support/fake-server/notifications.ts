export function createFakeNotificationService() {
  const userIdsByToken = new Map<string, string>();
  return {
    userIdsByToken,
    callables: {
      registerDeviceToken({ token }: { token: string }, userId: string) {
        userIdsByToken.set(token, userId);
        return {};
      },
      unregisterDeviceToken({ token }: { token: string }) {
        userIdsByToken.delete(token);
        return {};
      },
    },
  };
}

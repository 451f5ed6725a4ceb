// iOS keeps no connection open for an app that is off screen. It only lends it a moment, when it chooses.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { PushChannel } from '@/types/notifications';

const TASK = 'refresh';
const SHORTEST_INTERVAL_MINUTES = 15;

export const backgroundRefresh: PushChannel = {
  delivery: 'periodic',
  register: () => registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK),
  onMessage: (handler) =>
    defineTask(TASK, () => handler(null).then(() => BackgroundTaskResult.Success)),
};

import type { TabCoordinator, TabMessage } from './syncServices.types';

const channel = new BroadcastChannel('pinfolk');

export const tabCoordinator: TabCoordinator = {
  runExclusive: async (lockName, task) => navigator.locks.request(`pinfolk:${lockName}`, task),
  broadcastMessage: (message) => channel.postMessage(message),
  subscribeToMessages(listener) {
    const handleMessage = (event: MessageEvent<TabMessage>): void => listener(event.data);
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  },
};

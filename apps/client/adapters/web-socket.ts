import type { SocketFactory } from '@atrium/sync/leader/connection';

export const openWebSocket: SocketFactory = (url, listener) => {
  const socket = new WebSocket(url);
  socket.addEventListener('open', () => listener.onOpen());
  socket.addEventListener('message', (event) => listener.onMessage(event.data as string));
  socket.addEventListener('close', () => listener.onClose());
  return socket;
};

import { WebSocket } from 'ws';

/** The link between one device and the server, with switches for the faults of real networks. */
export function createTestNetwork() {
  let socket;

  const network = {
    isOnline: true,
    /** The server's messages are lost, acknowledgements included. */
    isDroppingReplies: false,
    receivedMessages: [],

    openSocket: (url, listener) => {
      if (!network.isOnline) {
        setImmediate(() => listener.onClose());
        return { send: () => {}, close: () => {} };
      }

      const newSocket = new WebSocket(url);
      let hasDroppedReply = false;
      newSocket.on('open', () => listener.onOpen());
      newSocket.on('close', () => listener.onClose());
      newSocket.on('error', () => {});
      newSocket.on('message', (data: Buffer) => {
        // TCP never delivers past a gap.
        hasDroppedReply ||= network.isDroppingReplies;
        if (hasDroppedReply) return;

        network.receivedMessages.push(data.toString());
        listener.onMessage(data.toString());
      });

      socket = newSocket;
      return { send: (text) => newSocket.send(text), close: () => newSocket.terminate() };
    },

    /** The server answers with its current cursor. */
    sendPing() {
      if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ type: 'ping' }));
    },
  };
  return network;
}

/** Records the sockets that the app opens, and plays the server's part on the latest one. */
export function createFakeSockets() {
  const sockets = [];
  const getLatest = () => sockets[sockets.length - 1];
  const sendMessage = (type) => getLatest().onmessage?.({ data: JSON.stringify({ type }) });
  return {
    sockets,
    getLatest,
    sendMessage,
    createWebSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return getLatest();
    },
    acceptConnection() {
      getLatest().onopen?.();
      sendMessage('ready');
    },
    dropConnection: (code = 1006) => getLatest().onclose?.({ code }),
  };
}

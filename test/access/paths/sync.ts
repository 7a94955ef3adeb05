async function isOnDevice(device, { kind, id }) {
  await device.synchronize();
  const storedRecords = await device.storage.readRecords({ kind: kind.name, id });
  return storedRecords.length > 0 || device.getRows(kind).some((row) => row.id === id);
}

export const paths = [
  {
    name: 'the live feed',
    async prepare(server, person) {
      const device = await server.connectDevice(person);
      return (subject) => isOnDevice(device, subject);
    },
  },
  {
    name: 'catch-up',
    async prepare(server, person) {
      const device = await server.connectDevice(person);
      device.setOnline(false);

      return async (subject) => {
        device.setOnline(true);
        const isVisible = await isOnDevice(device, subject);
        device.setOnline(false);
        return isVisible;
      };
    },
  },
];

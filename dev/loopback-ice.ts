const LOOPBACK_ADDRESS = '127.0.0.1';

/** Keeps a werift peer connection on this machine. */
export const LOOPBACK_ICE_OPTIONS = {
  iceLite: true,
  iceServers: [],
  // Without this, werift contacts a public STUN server even when `iceServers` is empty.
  iceUseDefaultStunServer: false,
  iceUseIpv6: false,
  iceInterfaceAddresses: { udp4: LOOPBACK_ADDRESS },
  iceAdditionalHostAddresses: [LOOPBACK_ADDRESS],
};

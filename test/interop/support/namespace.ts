/** Prefixes a command. The namespace has only loopback, so nothing leaves it. PostgreSQL needs its Unix socket. */
export const IN_NETWORK_NAMESPACE = ['unshare', '--net', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh'];

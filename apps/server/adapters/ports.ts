import type { Ports } from '#ports/ports';

export function createProductionPorts(): Ports {
  return {
    getCurrentTime: () => new Date(),
  };
}

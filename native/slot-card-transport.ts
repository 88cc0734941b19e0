import { CardError } from '@/core/card/card-error';
import type { CardConnection, CardTransport } from '@/core/card/card-transport.type';
import { encodeT0Command } from '@/core/card/ccid/t0-protocol';
import { createExclusiveLock } from '@/core/card/exclusive-lock';
import { pollStatus } from '@/core/card/status-polling';
import type { SmartCardSlotModule } from '@/modules/card-reader';

/** The wired transport on iOS, which needs no permission. */
export function createSlotCardTransport(slotModule: SmartCardSlotModule): CardTransport {
  const lock = createExclusiveLock();
  const getStatus = () => slotModule.getStatus();

  async function connect(): Promise<CardConnection> {
    const releaseLock = await lock.acquireLock();
    const protocol = await slotModule.connectCard().catch((cause: unknown) => {
      releaseLock();
      throw new CardError('cardUnresponsive', 'connectCard failed', { cause });
    });
    return {
      // CryptoTokenKit does not document that its raw `transmit` adapts a command to T=0.
      transmitApdu: (command) =>
        slotModule
          .transmitApdu(protocol === 0 ? encodeT0Command(command) : command)
          .catch((cause: unknown) => {
            throw new CardError('cardRemoved', 'transmitApdu failed', { cause });
          }),
      disconnect: () => slotModule.disconnectCard().finally(releaseLock),
    };
  }

  return {
    kind: 'wired',
    getStatus,
    subscribeToStatus: (listener) => pollStatus(getStatus, listener),
    requestAccess: () => Promise.resolve(),
    connect,
  };
}

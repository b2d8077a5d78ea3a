const createPendingPromise = () => new Promise<never>(() => undefined);

/** Counts the writes to the database, files and keystore of one app process, and can fail or kill it at any of them. */
export function createFaultInjector() {
  const killListeners: (() => void)[] = [];
  let failingWriteNumber = 0;
  let killingWriteNumber = 0;

  const faults = {
    writeCount: 0,
    isKilled: false,
    /** While true, every write rejects. */
    isDiskFull: false,

    /** Rejects one write; 1 is the next. */
    failAtWrite(writeNumber: number) {
      failingWriteNumber = faults.writeCount + writeNumber;
    },

    /** Kills the process during a write; 1 is the next. Resolves when that happens. */
    killAtWrite(writeNumber: number) {
      killingWriteNumber = faults.writeCount + writeNumber;
      return new Promise<void>(faults.onKill);
    },

    /** From now on no storage call settles, so no `catch` or `finally` block can clean up. */
    killProcess() {
      faults.isKilled = true;
      killListeners.splice(0).forEach(listener => listener());
    },

    onKill(listener: () => void) {
      killListeners.push(listener);
    },

    async runRead<Result>(read: () => Result) {
      return faults.isKilled ? createPendingPromise() : read();
    },

    /** `writePartially` leaves what an interrupted write would. */
    async runWrite<Result>(write: () => Result, writePartially?: () => void) {
      if (faults.isKilled) return createPendingPromise();
      faults.writeCount++;
      if (faults.writeCount === killingWriteNumber) {
        writePartially?.();
        faults.killProcess();
        return createPendingPromise();
      }
      if (faults.isDiskFull || faults.writeCount === failingWriteNumber) {
        writePartially?.();
        throw new Error('ENOSPC: no space left on device');
      }
      return write();
    },
  };
  return faults;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

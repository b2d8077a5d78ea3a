import {createScopeManager} from '../../App/Services/Storage/ScopeManager';
import {GUEST_SCOPE} from '../../App/Services/Storage/ScopeStorage';
import {createTestServices, type TestServices} from './createTestServices';

export const openTestStorage = (services = createTestServices(), accountScope = GUEST_SCOPE) =>
  createScopeManager(services).openScope(accountScope);

interface CrashScenario<Context> {
  prepare(services: TestServices): Promise<Context>;
  run(context: Context, services: TestServices): Promise<unknown>;
  /** Receives the services of the next launch. */
  verify(services: TestServices, context: Context): Promise<unknown>;
}

/** Runs the scenario on a new phone per write, killing it at that write, until it completes. Returns the crash count. */
export async function crashAtEveryWrite<Context>({prepare, run, verify}: CrashScenario<Context>) {
  for (let writeNumber = 1; ; writeNumber++) {
    const services = createTestServices();
    const context = await prepare(services);
    await Promise.race([services.faults.killAtWrite(writeNumber), run(context, services)]);
    const hasCompleted = !services.faults.isKilled;
    await verify(services.restartProcess(), context).catch(error => {
      error.message = `After a crash at write ${writeNumber}: ${error.message}`;
      throw error;
    });
    if (hasCompleted) return writeNumber - 1;
  }
}

import {BackendError} from '../../../../../App/Services/Backend/BackendError';
import {
  deleteDiaryEntry,
  insertDiaryEntry,
  listDiaryEntries,
  updateDiaryEntry,
} from '../../../../../App/Services/Storage/DiaryRepository';
import {deleteSession} from '../../../../../App/Services/Storage/SessionDeletion';
import {listSessions} from '../../../../../App/Services/Storage/SessionQueries';
import {updateSession} from '../../../../../App/Services/Storage/SessionRepository';
import {createRandom} from '../../../../../dev/sound/random';
import {createDiaryChange} from '../../../../server/support/syncFixtures';
import {nodeCrypto} from '../../../../support/device/nodeCrypto';
import {EditHistory} from './EditHistory';
import {createSyncDevice, insertLocalSession, RAW_POSITION_PATTERN, syncDevice} from './syncDevice';

const CLOCK_SKEWS_MS = [-86_400_000, -60_000, -1, 0, 0, 1, 60_000, 86_400_000];
const FAULTS = ['dropped', 'lostResponse', 'repeated', 'delayed', 'failedWrite'];
const CLOCK_STEPS_MS = [0, 0, 1, 50, 10_000];

type Device = Awaited<ReturnType<typeof createSyncDevice>> & {skewMs: number; isSyncing: boolean; deletedIds: string[]};

/** One seeded run of user actions and network faults. Operations run one at a time, also inside a request. */
export class Schedule {
  readonly devices: Device[] = [];
  readonly history = new EditHistory();
  readonly originalSessions = new Map();
  private readonly getRandom: () => number;
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private readonly countEvent: (name: string) => void;
  private readonly durationsSec: number[];
  private trueTime = new Date().getTime();
  private activeSkewMs = 0;
  private noteCount = 0;

  constructor(seed: number, countEvent: (name: string) => void) {
    this.getRandom = createRandom(seed);
    this.countEvent = countEvent;
    // Four-hour sessions split pushes into batches and pulls into pages.
    this.durationsSec = seed % 10 === 1 ? [14_400] : [5, 30];
  }

  /** Replaces Date.now: a device's clock while it edits, and the true time for the server. */
  readonly getTime = () => this.trueTime + this.activeSkewMs;

  async addDevice(serverUrl: string, subject: string) {
    const createUuid = () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.pickItem([...'0123456789abcdef']));
    const device = await createSyncDevice(serverUrl, subject, {crypto: {...nodeCrypto, createUuid}});
    this.devices.push({...device, skewMs: this.pickItem(CLOCK_SKEWS_MS), isSyncing: false, deletedIds: []});
  }

  async runStep(device = this.pickItem(this.devices)) {
    this.trueTime += this.pickItem(CLOCK_STEPS_MS);
    const step = this.pickItem(['edit', 'edit', 'edit', 'edit', 'sync', 'sync', 'sync', 'deliver']);
    if (step === 'deliver') await this.deliverDelayedRequest();
    else if (step === 'sync' && !device.isSyncing) await this.syncWithFaults(device);
    else await this.editLocally(device);
  }

  /** Returns false when none is left. */
  async deliverDelayedRequest() {
    const [sendRequest] = this.delayedRequests.splice(Math.floor(this.getRandom() * this.delayedRequests.length), 1);
    // An audio part can outlive its session, and a push can be overtaken.
    await sendRequest?.().catch(error => expect(['not_found', 'stale_request']).toContain(error.code));
    return sendRequest !== undefined;
  }

  private pickItem<Item>(items: Item[]): Item {
    return items[Math.floor(this.getRandom() * items.length)];
  }

  private async editLocally(device: Device) {
    const {storage} = device;
    const sessions = await listSessions(storage.database, {});
    const target = this.pickItem([...sessions, ...(await listDiaryEntries(storage.database))]);
    const isSession = sessions.includes(target as never);
    const edit = target ? this.pickItem(['measure', 'label', 'update', 'update', 'update', 'delete']) : 'measure';
    const note = `edit ${++this.noteCount}`;
    this.countEvent(edit);
    this.activeSkewMs = device.skewMs;
    if (edit === 'measure') {
      const options = {note, durationSec: this.pickItem(this.durationsSec), audioByteLength: this.pickItem([0, 2000])};
      const session = await insertLocalSession(storage, options);
      this.originalSessions.set(session.id, {...session, device});
      this.history.recordEdit(session, this.trueTime);
    } else if (edit === 'label') {
      const entry = await insertDiaryEntry(storage, createDiaryChange(isSession ? target.id : null, {note}).data);
      this.history.recordEdit(entry!, this.trueTime);
    } else if (edit === 'update') {
      const record = await (isSession ? updateSession : updateDiaryEntry)(storage, target.id, {note});
      this.history.recordEdit(record!, this.trueTime, target.note);
    } else {
      await (isSession ? deleteSession : deleteDiaryEntry)(storage, target.id);
      this.history.recordDeletion(target.id);
    }
    this.activeSkewMs = 0;
    await this.verifyTombstonesRemain(device);
  }

  private async sendWithFaults(device: Device, request) {
    if (request.path === '/sync') expect(JSON.stringify(request)).not.toMatch(RAW_POSITION_PATTERN);
    const sendRequest = () => device.backend.sendRequest(request);
    const fault = this.getRandom() < 0.5 ? this.pickItem(FAULTS) : 'delivered';
    this.countEvent(fault);
    if (fault === 'repeated' || fault === 'delayed') this.delayedRequests.push(sendRequest);
    if (fault === 'dropped' || fault === 'delayed') throw new BackendError('unreachable', 'Injected fault');

    if (this.getRandom() < 0.2) await this.runStep();
    const response = await sendRequest();
    if (this.getRandom() < 0.3) await this.runStep(this.pickItem([device, device, ...this.devices]));
    if (fault === 'lostResponse') throw new BackendError('timeout', 'Injected fault');
    if (fault === 'failedWrite') device.services.faults.failAtWrite(1);
    return response;
  }

  private async syncWithFaults(device: Device) {
    device.isSyncing = true;
    const backend = {sendRequest: request => this.sendWithFaults(device, request)};
    await syncDevice({storage: device.storage, backend}).catch(error => {
      if (!/Injected fault|ENOSPC/.test(error.message)) throw error;
    });
    device.isSyncing = false;
    await this.verifyTombstonesRemain(device);
  }

  private async verifyTombstonesRemain(device: Device) {
    const rows = await device.storage.database.query<{id: string}>(
      'SELECT id FROM sessions WHERE deleted_at NOT NULL UNION ALL SELECT id FROM diary_entries WHERE deleted_at NOT NULL',
    );
    const deletedIds = rows.map(({id}) => id);
    expect(deletedIds).toEqual(expect.arrayContaining(device.deletedIds));
    device.deletedIds = deletedIds;
  }
}

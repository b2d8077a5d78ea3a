interface Edit {
  /** Unique, so that it identifies the version. */
  note: string;
  /** The version that the device showed when the edit was made. */
  previousNote?: string;
  /** The lower of the device's stamp and the true time: the server's clamp cannot go below it. */
  minimumUpdatedAt: number;
}

interface EntityHistory {
  sessionId?: string | null;
  edits: Edit[];
  isDeleted: boolean;
}

/** What the simulated users did, from which the permitted final states follow without any of the sync code. */
export class EditHistory {
  private readonly entities = new Map<string, EntityHistory>();

  recordEdit({id, sessionId, note, updatedAt}, trueTime: number, previousNote?: string) {
    const entity = this.entities.get(id) ?? {sessionId, edits: [], isDeleted: false};
    entity.edits.push({note, previousNote, minimumUpdatedAt: Math.min(updatedAt, trueTime)});
    this.entities.set(id, entity);
  }

  recordDeletion(id: string) {
    this.entities.get(id)!.isDeleted = true;
  }

  verifyLiveRecords(records: {id: string; note: string; updatedAt: number}[]) {
    const expectedIds = [...this.entities]
      .filter(([, {isDeleted, sessionId}]) => !isDeleted && !this.entities.get(sessionId ?? '')?.isDeleted)
      .map(([id]) => id);
    expect(records.map(({id}) => id).sort()).toEqual(expectedIds.sort());

    for (const {id, note, updatedAt} of records) {
      const {edits} = this.entities.get(id)!;
      expect(edits.map(edit => edit.note)).toContain(note);
      expect(edits.map(edit => edit.previousNote)).not.toContain(note);
      expect(updatedAt).toBeGreaterThanOrEqual(Math.max(...edits.map(edit => edit.minimumUpdatedAt)));
    }
  }
}

import type {Draft, DraftsByKey} from '../../Models/Draft';
import type {ScopeStorage} from './ScopeStorage';

export async function loadDrafts({database}: ScopeStorage): Promise<DraftsByKey> {
  const rows = await database.query<Draft & {draftKey: string}>(
    'SELECT draft_key AS draftKey, category, title, body, idempotency_key AS idempotencyKey FROM drafts',
  );
  return Object.fromEntries(rows.map(({draftKey, ...draft}) => [draftKey, draft]));
}

export const saveDrafts = ({database}: ScopeStorage, drafts: DraftsByKey): Promise<void> =>
  database.runTransaction(async transaction => {
    await transaction.query('DELETE FROM drafts');
    for (const [draftKey, {category, title, body, idempotencyKey}] of Object.entries(drafts)) {
      await transaction.query(
        'INSERT INTO drafts (draft_key, category, title, body, idempotency_key) VALUES (?, ?, ?, ?, ?)',
        [draftKey, category, title, body, idempotencyKey],
      );
    }
  });

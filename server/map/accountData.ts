import type {Database} from '../database/connection';

export async function deleteMapData(_transaction: Database, _accountId: string): Promise<void> {}

export const exportMapData = async (_transaction: Database, _accountId: string) => ({});

export async function withdrawMapPoints(
  _transaction: Database,
  _accountId: string,
  _pointIds: string[],
): Promise<void> {}

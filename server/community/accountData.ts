import type {Database} from '../database/connection';

export async function deleteCommunityData(_transaction: Database, _accountId: string): Promise<void> {}

export const exportCommunityData = async (_transaction: Database, _accountId: string) => ({});

import type {SeedContext} from './seedDatabase';

export async function seedCommunity(_context: SeedContext): Promise<void> {}

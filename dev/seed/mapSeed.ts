import type {SeedContext} from './seedDatabase';

export async function seedMap(_context: SeedContext): Promise<void> {}

import type {Server, ServerContext} from '../context';

export function registerCommunityRoutes(_app: Server, _context: ServerContext): void {}

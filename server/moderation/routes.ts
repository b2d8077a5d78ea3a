import type {Server, ServerContext} from '../context';

export function registerModerationRoutes(_app: Server, _context: ServerContext): void {}

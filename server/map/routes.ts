import type {Server, ServerContext} from '../context';

export function registerMapRoutes(_app: Server, _context: ServerContext): void {}

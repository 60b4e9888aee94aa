import { HTTPException } from 'hono/http-exception';

export function refuse(status: 401 | 404 | 409 | 413 | 422, reason: string): never {
  throw new HTTPException(status, { res: Response.json({ reason }, { status }) });
}

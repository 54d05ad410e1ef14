import { sql } from 'drizzle-orm';
import { Router } from 'express';

export function createHealthRouter({ db }) {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  return router;
}

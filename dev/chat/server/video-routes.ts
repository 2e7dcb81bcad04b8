import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { type Request, Router } from 'express';

import { CHAT_LIMITS } from '../../../src/core/chat/limits';
import { parseStoragePath } from '../../../src/core/chat/storage-path';
import { VIDEOS_PATH } from '../backend-api';
import { getAdmin } from './admin';

const PLAYBACK_PATH = '/chat-backend/playback';
const GRANT_LIFETIME_MS = 60 * 60 * 1000;

interface Grant {
  readonly userId: string;
  readonly chatId: string;
  readonly storagePath: string;
}

async function getMemberIds(chatId: string): Promise<string[] | undefined> {
  return (await getAdmin().firestore.doc(`chats/${chatId}`).get()).get('memberIds');
}

function findUserId(request: Request): Promise<string | null> {
  const idToken = request.get('authorization')?.replace('Bearer ', '') ?? '';
  return getAdmin()
    .auth.verifyIdToken(idToken, true)
    .then(
      ({ uid }) => uid,
      () => null,
    );
}

/** Returns an HTTP status. An interrupted upload leaves no file. */
async function storeBody(request: Request, filePath: string): Promise<number> {
  if (Number(request.get('content-length')) > CHAT_LIMITS.maxVideoByteCount) return 413;
  if (!request.is('video/mp4')) return 415;
  const partialPath = `${filePath}.${randomUUID()}`;
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partialPath));
    await rename(partialPath, filePath);
    return 204;
  } catch (error) {
    await rm(partialPath, { force: true });
    if (request.complete) throw error;
    return 400;
  }
}

/** The server side of sharedVideoStore.fake.ts. Keeps files in `videoDirectory` for members only. */
export function createVideoRouter(videoDirectory: string): Router {
  const router = Router();
  const grantsByToken = new Map<string, Grant>();

  function issuePlaybackPath(grant: Grant): string {
    const token = randomUUID();
    grantsByToken.set(token, grant);
    setTimeout(() => grantsByToken.delete(token), GRANT_LIFETIME_MS).unref();
    return `${PLAYBACK_PATH}/${token}.mp4`;
  }

  router.use(VIDEOS_PATH, async (request, response) => {
    const storagePath = request.path.slice(1);
    const location = parseStoragePath(storagePath);
    if (!location) return response.sendStatus(404);
    const userId = await findUserId(request);
    if (!userId) return response.sendStatus(401);
    const { chatId, senderId } = location;
    const memberIds = await getMemberIds(chatId);
    const filePath = join(videoDirectory, storagePath);

    if (request.method === 'DELETE') {
      if (senderId !== userId && memberIds?.length !== 0) return response.sendStatus(403);
      await rm(filePath, { force: true });
      return response.sendStatus(204);
    }
    if (!memberIds?.includes(userId)) return response.sendStatus(403);
    if (request.method === 'PUT') {
      return response.sendStatus(senderId === userId ? await storeBody(request, filePath) : 403);
    }
    if (!existsSync(filePath)) return response.sendStatus(404);
    return response.type('text').send(issuePlaybackPath({ userId, chatId, storagePath }));
  });

  router.get(`${PLAYBACK_PATH}/:token.mp4`, async (request, response) => {
    const grant = grantsByToken.get(request.params.token);
    if (!grant || !(await getMemberIds(grant.chatId))?.includes(grant.userId)) {
      return response.sendStatus(403);
    }
    return response.sendFile(grant.storagePath, { root: videoDirectory });
  });
  return router;
}

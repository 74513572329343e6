import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { scienceRoutes } from '../../../domain/science/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createPhotoTooLargeError, MAX_UPLOAD_BYTES, throwPhotoInvalidError } from './encodePhoto';
import { readPhoto, storePhoto } from './photos';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw createPhotoTooLargeError();
  }
  // The body is not multipart, is malformed, or holds no file.
  return throwPhotoInvalidError();
}

/** `server` must be a plugin scope of its own, so that no other route accepts multipart bodies. */
export async function registerPhotoRoutes(server: FastifyInstance, context: ServerContext) {
  await server.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } });

  async function readThumbnail(id: string, userId: string) {
    const thumbnail = await readPhoto(context.db, { id, userId }, 'thumbnail');
    return { thumbnailUri: `data:image/jpeg;base64,${thumbnail.toString('base64')}` };
  }

  registerRoute(server, scienceRoutes.uploadPhoto, async ({ account, params, request }) => {
    const upload = await readUpload(request);
    await storePhoto(context, { id: params.id, userId: account.userId }, upload);
    return readThumbnail(params.id, account.userId);
  });

  registerRoute(server, scienceRoutes.getThumbnail, ({ account, params }) =>
    readThumbnail(params.id, account.userId),
  );

  registerRoute(server, scienceRoutes.getPhoto, async ({ account, params, reply }) => {
    const image = await readPhoto(context.db, { id: params.id, userId: account.userId }, 'image');
    reply.type('image/jpeg');
    return image;
  });
}

import Joi from 'joi';
import { canWriteRow } from '../../../domain/access/permissions';
import { MAX_PHOTO_BYTES } from '../../../domain/limits';
import type { PhotoUrls } from '../../../domain/photos';
import type { Photo } from '../../../domain/records/registry';
import { idSchema } from '../../../domain/records/validation';
import type { ServerContext, ServerFeature } from '../../context';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { signedUrlQuery, signUrl, verifySignedUrl } from '../../http/signed-url';
import { selectRows } from '../sync/record-queries';
import { getVisibleRecord, loadGrants } from '../sync/sharing-state';
import { getThumbnailPath, storePhoto } from './photo-files';
import { purgePhotosJob } from './purge-photos-job';

const photoParams = Joi.object<{ photoId: string }>({ photoId: idSchema.required() });
const fileParams = Joi.object<{ photoId: string; fileName: 'photo.jpg' | 'thumbnail.jpg' }>({
  photoId: idSchema.required(),
  fileName: Joi.valid('photo.jpg', 'thumbnail.jpg').required(),
});

function createNotUploadedError(photoId: string): HttpError {
  return new HttpError(404, 'notUploaded', `The file of photo ${photoId} has not been uploaded.`);
}

/** An author who has since become a viewer may finish a pending upload, but not replace a file. */
async function checkUploadAccess({ pool }: ServerContext, userId: string, photo: Photo): Promise<void> {
  if (photo.authorId !== userId) throw new HttpError(403, 'forbidden', `Only its author may upload photo ${photo.id}.`);
  if (photo.uploadState !== 'uploaded') return;
  if (!canWriteRow(await loadGrants(pool, userId, String(photo.ownerId)), 'photos', photo, photo)) {
    throw new HttpError(403, 'forbidden', `A viewer may not replace the file of photo ${photo.id}.`);
  }
}

export const mediaFeature: ServerFeature = {
  jobs: [purgePhotosJob],
  registerRoutes({ publicRouter, userRouter }, context) {
    const { pool, settings, services } = context;

    userRouter.register(async (uploadRouter: Router) => {
      uploadRouter.removeAllContentTypeParsers();
      uploadRouter.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
      uploadRouter.put(
        '/media/:photoId',
        { bodyLimit: MAX_PHOTO_BYTES, schema: { params: photoParams } },
        async (request) => {
          const { userId } = request.caller;
          const photo = await getVisibleRecord(pool, userId, 'photos', request.params.photoId);
          await checkUploadAccess(context, userId, photo);
          await storePhoto(context, photo, Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0));
          return {};
        },
      );
    });

    userRouter.get('/media/:photoId', { schema: { params: photoParams } }, async (request): Promise<PhotoUrls> => {
      const photo = await getVisibleRecord(pool, request.caller.userId, 'photos', request.params.photoId);
      if (photo.uploadState !== 'uploaded') throw createNotUploadedError(photo.id);
      return {
        url: signUrl(settings.secret, `/media/${photo.id}/photo.jpg`),
        thumbnailUrl: signUrl(settings.secret, `/media/${photo.id}/thumbnail.jpg`),
      };
    });

    publicRouter.get(
      '/media/:photoId/:fileName',
      { schema: { params: fileParams, querystring: signedUrlQuery } },
      async (request, reply) => {
        verifySignedUrl(settings.secret, request);
        const { photoId, fileName } = request.params;
        const [stored] = await selectRows(pool, [{ table: 'photos', id: photoId }]);
        const storagePath = String(stored?.row.storagePath ?? '');
        const path = fileName === 'photo.jpg' ? storagePath : getThumbnailPath(storagePath);
        const file = storagePath ? await services.files.readFile(path) : null;
        if (!file) throw createNotUploadedError(photoId);
        return reply.type('image/jpeg').header('cache-control', 'private, max-age=600').send(file);
      },
    );
  },
};

import Joi from 'joi';
import type { MemberRole } from '../../../domain/access/grants';
import { emailSchema } from '../../../domain/account';
import { SHARE_ROLES } from '../../../domain/records/tables/shares';
import { idSchema } from '../../../domain/records/validation';
import { type Invitation, MAX_APIARIES_PER_INVITATION } from '../../../domain/sharing/invitation';
import type { ServerFeature } from '../../context';
import { copyProfileNames, copyTargetChanges, renameAuthorJob } from './copied-names';
import { inviteUser } from './invitations';
import { ACCEPT_SHARE, changeShare, createRoleChange, DECLINE_SHARE, END_SHARE } from './share-changes';
import { clearInvalidAssignees } from './task-assignees';

const roleSchema = Joi.valid(...SHARE_ROLES).required();
const roleBody = Joi.object<{ role: MemberRole }>({ role: roleSchema }).unknown();
const invitationBody = Joi.object<Invitation>({
  hiveId: idSchema.empty(null),
  apiaryId: idSchema.empty(null),
  apiaryIds: Joi.array().min(1).max(MAX_APIARIES_PER_INVITATION).items(idSchema).unique(),
  email: emailSchema,
  role: roleSchema,
})
  .xor('hiveId', 'apiaryId', 'apiaryIds')
  .unknown();
const params = Joi.object<{ shareId: string }>({ shareId: idSchema.required() });

export const sharingFeature: ServerFeature = {
  jobs: [renameAuthorJob],
  writeHooks: {
    async beforeCommit(transaction) {
      await copyProfileNames(transaction);
      await copyTargetChanges(transaction);
      await clearInvalidAssignees(transaction);
    },
  },
  registerRoutes({ userRouter }, context) {
    userRouter.post('/shares', { schema: { body: invitationBody } }, async (request) => {
      const ids = await inviteUser(context, request.caller.userId, request.body);
      return { id: ids[0], ids };
    });

    userRouter.post('/shares/:shareId/accept', { schema: { params } }, async (request) => {
      await changeShare(context, request.caller.userId, request.params.shareId, ACCEPT_SHARE);
      return {};
    });

    userRouter.post('/shares/:shareId/decline', { schema: { params } }, async (request) => {
      await changeShare(context, request.caller.userId, request.params.shareId, DECLINE_SHARE);
      return {};
    });

    userRouter.patch('/shares/:shareId', { schema: { params, body: roleBody } }, async (request) => {
      await changeShare(context, request.caller.userId, request.params.shareId, createRoleChange(request.body.role));
      return {};
    });

    userRouter.delete('/shares/:shareId', { schema: { params } }, async (request) => {
      await changeShare(context, request.caller.userId, request.params.shareId, END_SHARE);
      return {};
    });
  },
};

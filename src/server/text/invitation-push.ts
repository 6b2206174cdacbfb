import type { MemberRole } from '../../domain/access/grants';
import type { Language } from '../../domain/language';
import type { NotificationText } from '../../domain/notifications/message';

export const INVITATION_PUSH: Record<
  Language,
  (ownerName: string, targetNames: string[], role: MemberRole) => NotificationText
> = {
  en: (ownerName, targetNames, role) => ({
    title: `Invitation from ${ownerName}`,
    body: `You are invited as ${role === 'editor' ? 'an editor' : 'a viewer'} to ${targetNames.join(', ')}.`,
  }),
  fr: (ownerName, targetNames, role) => ({
    title: `${ownerName} vous invite`,
    body: `Invitation à suivre, comme ${role === 'editor' ? 'éditeur' : 'lecteur'}\u00a0: ${targetNames.join(', ')}.`,
  }),
};

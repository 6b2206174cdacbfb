import type { ComponentType } from 'react';
import { DueRemindersSection } from '../notifications/due-reminders-section';
import { OpenRoundsSection } from '../rounds/open-rounds-section';
import { AlertsSection } from '../sensors/alerts-section';
import { InvitationsSection } from '../sharing/invitations-section';
import { DueTasksSection } from '../tasks/due-tasks-section';

/**
 * What needs the keeper today, in display order: open rounds, alerts, invitations, due reminders, due tasks.
 * A section runs its own query, bounds its own length, and renders null when it has nothing to show.
 */
export const HOME_SECTIONS: Record<string, ComponentType> = {
  OpenRoundsSection,
  AlertsSection,
  InvitationsSection,
  DueRemindersSection,
  DueTasksSection,
};

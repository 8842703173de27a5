import { z } from 'zod';
import { CONVERSATION_TYPES, REPORT_REASONS } from '../rules/chat-rules';
import { chatMemberSchema, conversationScopeSchema, messageSchema } from './chat';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  emptySchema,
  fullPageFields,
  idSchema,
  instantSchema,
} from './schemas';

const messageReportSchema = z.object({
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  reporterName: z.string(),
  createdAt: instantSchema,
  conversationType: z.enum(CONVERSATION_TYPES),
  message: messageSchema,
});
export type MessageReport = z.input<typeof messageReportSchema>;
export type MessageReportRecord = z.output<typeof messageReportSchema>;

export const chatModerationEndpoints = {
  reportMessage: {
    summary: "Shows one message to the building's managers until they resolve the report.",
    method: 'POST',
    path: '/buildings/:buildingId/conversations/:conversationId/messages/:messageId/reports',
    status: 202,
    access: 'member',
    input: conversationScopeSchema.extend({ messageId: idSchema, reason: z.enum(REPORT_REASONS) }),
    output: emptySchema,
    errors: ['not_found'],
  },
  listMessageReports: {
    summary: 'Lists the open reports, oldest first, each with its message.',
    method: 'GET',
    path: '/buildings/:buildingId/message-reports',
    access: 'manager',
    input: buildingScopeSchema.extend(fullPageFields),
    output: createPageSchema(messageReportSchema),
  },
  dismissMessageReports: {
    summary: 'Resolves all reports of a message and keeps the message.',
    method: 'DELETE',
    path: '/buildings/:buildingId/message-reports/:messageId',
    access: 'manager',
    input: buildingScopeSchema.extend({ messageId: idSchema }),
    output: emptySchema,
    errors: ['not_found'],
  },
  listMutedMembers: {
    summary: 'Lists the members who may not send messages, by name.',
    method: 'GET',
    path: '/buildings/:buildingId/chat-mutes',
    access: 'manager',
    input: buildingScopeSchema.extend(fullPageFields),
    output: createPageSchema(chatMemberSchema),
  },
  setMemberMuted: {
    summary: 'Stops a member from sending any message in the building, or allows it again.',
    method: 'PUT',
    path: '/buildings/:buildingId/chat-mutes/:userId',
    access: 'manager',
    input: buildingScopeSchema.extend({ userId: idSchema, muted: z.boolean() }),
    output: emptySchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface ChatModerationEvents {
  /** To the building's managers when a report or a mute changed. */
  'moderation:changed': { buildingId: string };
}

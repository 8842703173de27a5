import { z } from 'zod';
import { CONVERSATION_TYPES, MAX_MESSAGE_LENGTH, SEND_RESTRICTIONS } from '../rules/chat-rules';
import type { EndpointTable, ProcedureTable } from './endpoint';
import { mediaUrlSchema } from './media';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  fullPageFields,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';

export const sequenceSchema = z.int32().min(0);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  buildingId: idSchema,
  /** The position in the conversation, counted from 1 without gaps. */
  sequence: sequenceSchema,
  /** Null once the sender has asked for deletion. */
  senderId: idSchema.nullable(),
  senderName: z.string(),
  senderPhotoUrl: z.string().nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  sentAt: instantSchema,
  deleted: z.boolean(),
});
export type Message = z.input<typeof messageSchema>;
export type MessageRecord = z.output<typeof messageSchema>;

export const chatMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type ChatMember = z.infer<typeof chatMemberSchema>;

/** A conversation as the caller sees it. */
const conversationSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  type: z.enum(CONVERSATION_TYPES),
  /** Empty for the channel, which has every active member of the building. */
  memberIds: z.array(idSchema),
  memberCount: z.int(),
  /** The other member of a direct conversation; null once they have asked for deletion. */
  peer: chatMemberSchema.nullable(),
  /** The time of creation until there is a message. */
  lastMessageAt: instantSchema,
  lastMessage: messageSchema.nullable(),
  /** The last message that the caller has read. */
  readSequence: sequenceSchema,
  /** Counted among the latest 200 messages. */
  unreadCount: z.int(),
  /** The error code with which `message:send` would be refused. */
  sendRestriction: z.enum(SEND_RESTRICTIONS).nullable(),
});
export type Conversation = z.input<typeof conversationSchema>;
export type ConversationRecord = z.output<typeof conversationSchema>;

export const conversationScopeSchema = buildingScopeSchema.extend({ conversationId: idSchema });
export type ConversationScope = z.infer<typeof conversationScopeSchema>;

const sequenceParameterSchema = z.coerce.number<number>().pipe(sequenceSchema).optional();

export const chatEndpoints = {
  listConversations: {
    summary: "Lists the building's channel and the caller's direct conversations, latest first.",
    method: 'GET',
    path: '/buildings/:buildingId/conversations',
    access: 'member',
    input: buildingScopeSchema.extend(fullPageFields),
    output: createPageSchema(conversationSchema),
  },
  openConversation: {
    summary: "Returns the caller's one direct conversation with a member, creating it if needed.",
    method: 'POST',
    path: '/buildings/:buildingId/conversations',
    status: 201,
    access: 'member',
    input: buildingScopeSchema.extend({ userId: idSchema }),
    output: conversationSchema,
    errors: ['not_found'],
  },
  markConversationRead: {
    summary: "Moves the caller's read position forward to `sequence`.",
    method: 'POST',
    path: '/buildings/:buildingId/conversations/:conversationId/read',
    access: 'member',
    input: conversationScopeSchema.extend({ sequence: sequenceSchema }),
    output: emptySchema,
    errors: ['not_found'],
  },
  setPeerBlocked: {
    summary: 'Blocks or unblocks the other member of a direct conversation.',
    method: 'PUT',
    path: '/buildings/:buildingId/conversations/:conversationId/block',
    access: 'member',
    input: conversationScopeSchema.extend({ blocked: z.boolean() }),
    output: emptySchema,
    errors: ['not_found'],
  },
  listMessages: {
    summary: 'Lists messages, newest first, optionally between two exclusive sequence numbers.',
    method: 'GET',
    path: '/buildings/:buildingId/conversations/:conversationId/messages',
    access: 'member',
    input: conversationScopeSchema.extend({
      afterSequence: sequenceParameterSchema,
      beforeSequence: sequenceParameterSchema,
      ...pageFields,
    }),
    output: createPageSchema(messageSchema),
    errors: ['not_found'],
  },
  deleteMessage: {
    summary:
      "Erases a message's text and photo. Managers may delete channel and reported messages.",
    method: 'DELETE',
    path: '/buildings/:buildingId/conversations/:conversationId/messages/:messageId',
    access: 'member',
    input: conversationScopeSchema.extend({ messageId: idSchema }),
    output: emptySchema,
    errors: ['not_found', 'not_sender'],
  },
} as const satisfies EndpointTable;

export const chatCommands = {
  'conversation:join': {
    summary: "Subscribes the socket to a conversation's messages.",
    access: 'member',
    scopeField: 'conversationId',
    input: z.object({ conversationId: idSchema }),
    output: emptySchema,
    errors: ['not_found'],
  },
  'message:send': {
    summary: 'Stores a message. A repeat with the same `id` returns the first message.',
    access: 'member',
    scopeField: 'conversationId',
    input: z
      .object({
        id: idSchema,
        conversationId: idSchema,
        text: createTextSchema(MAX_MESSAGE_LENGTH).nullish(),
        photoUrl: mediaUrlSchema.nullish(),
      })
      .refine(({ text, photoUrl }) => Boolean(text || photoUrl), {
        path: ['text'],
        error: 'Expected text or photoUrl',
      }),
    output: messageSchema,
    errors: ['not_found', 'id_conflict', 'media_unavailable', ...SEND_RESTRICTIONS],
  },
} as const satisfies ProcedureTable;

export interface ChatEvents {
  'message:new': Message;
  'message:deleted': ConversationScope & { id: string };
  /** To the devices of a user who has read a conversation up to `readSequence`. */
  'conversation:read': ConversationScope & { readSequence: number };
  /** To users whose right to send changed. */
  'conversations:changed': { buildingId: string };
}

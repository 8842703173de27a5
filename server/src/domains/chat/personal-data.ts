import { eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  declareAnonymizedRows,
  declareDeletedRows,
  declareUnownedTable,
  selectName,
  type PersonalData,
} from '../../personal-data/declaration';
import { buildings } from '../buildings/tables';
import { chatMutes, conversations, conversationStates, messageReports, messages } from './tables';

function selectFromConversation(expression: SQLWrapper): SQL {
  return sql`(select ${expression} from ${conversations} where ${eq(conversations.id, messages.conversationId)})`;
}

export const chatPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(messages, {
      owner: messages.senderId,
      exported: ['id', 'conversationId', 'text', 'photoUrl', 'sentAt', 'deleted'],
      exportedLabels: {
        conversationType: selectFromConversation(conversations.type),
        buildingName: selectFromConversation(selectName(buildings, conversations.buildingId)),
      },
      exportOrder: messages.sentAt,
      erased: { senderId: null, photoUrl: null },
      erasedWithMessages: { text: null, deleted: true },
      kept: ['id', 'conversationId', 'sequence', 'text', 'sentAt', 'deleted'],
      counts: { messages: not(messages.deleted) },
      buildingId: selectFromConversation(conversations.buildingId),
    }),
    declareAnonymizedRows(messageReports, {
      owner: messageReports.reporterId,
      exported: ['messageId', 'reason', 'createdAt'],
      erased: { reporterId: null },
      kept: ['id', 'buildingId', 'messageId', 'reason', 'createdAt'],
    }),
    declareDeletedRows(conversationStates, {
      owner: conversationStates.userId,
      exported: ['conversationId', 'readSequence', 'blocked'],
      internal: ['userId'],
    }),
    declareDeletedRows(chatMutes, {
      owner: chatMutes.userId,
      exported: ['buildingId'],
      internal: ['userId'],
    }),
    declareUnownedTable(conversations, {
      reason: 'The foreign keys set the id of an erased member to null.',
      columns: [
        'id',
        'buildingId',
        'type',
        'firstUserId',
        'secondUserId',
        'lastSequence',
        'lastMessageAt',
      ],
    }),
  ],
};

import type { MailContent } from '../../mail/render-mail';

export function composeRejectionMail(buildingName: string): MailContent {
  const title = `Your request to join ${buildingName} wasn't approved`;
  return {
    subject: title,
    heading: title,
    paragraphs: ['If that is a mistake, talk to a manager and ask again with the invite code.'],
    footer: 'You get this e-mail because you asked to join a building on Lintel.',
  };
}

export function composeRemovalMail(buildingName: string): MailContent {
  const title = `You're no longer a member of ${buildingName}`;
  return {
    subject: title,
    heading: title,
    paragraphs: [
      'A manager removed you from the building. Any upcoming bookings that you had there are cancelled.',
      'If that is a mistake, talk to a manager and ask again with the invite code.',
    ],
    footer: 'You get this e-mail because you were a member of a building on Lintel.',
  };
}

import { computeKeyedHash } from '@lintel/server/crypto';
import type { MarkerSource } from './marker-source';

export const accountMarkers: MarkerSource = {
  async fillFields({ server, person, createMarker, trackMarker }) {
    const { id, email } = person;
    trackMarker('user id', 'erased', id);
    trackMarker('email', 'hidden', email);
    await person.call('updateProfile', {
      displayName: createMarker('display name', 'hidden'),
      plate: createMarker('plate', 'hidden'),
    });

    // An unused code, a wrong guess and their limiter keys.
    await person.call('requestSignInCode', { email });
    const code = await server.mailbox.readCode(email, /sign-in code/);
    await person.send('signInWithCode', { email, code: code === '000000' ? '000001' : '000000' });
    const { secretKey } = server.context.config;
    for (const purpose of ['rate-limit', 'code-failure']) {
      trackMarker(`${purpose} hash`, 'erased', computeKeyedHash(secretKey, purpose, email));
    }
  },

  readAsOthers: ({ building: { buildingId, manager }, colleague }) =>
    Promise.all([manager, colleague].map((user) => user.call('listMembers', { buildingId }))),
};

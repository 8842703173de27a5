import { randomUUID } from 'node:crypto';
import { getMediaUrl } from '@lintel/core/contract/media';
import { expect, test } from 'vitest';
import { createUser } from '../support/factories';
import { downloadMedia, uploadPhoto } from '../support/media';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  test('serves an upload to its uploader', async () => {
    const user = await createUser(backend);

    expect((await downloadMedia(user, await uploadPhoto(user))).status).toBe(200);
  });

  test('responds with 404 for an unknown file', async () => {
    const user = await createUser(backend);

    expect((await downloadMedia(user, getMediaUrl(randomUUID()))).status).toBe(404);
  });

  test('makes an upload the profile photo', async () => {
    const user = await createUser(backend);
    const photoUrl = await uploadPhoto(user);

    await user.call('updateProfile', { photoUrl });

    expect(await user.call('getProfile', {})).toMatchObject({ photoUrl });
  });
});

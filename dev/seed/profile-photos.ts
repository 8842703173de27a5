import {
  callHandler,
  getCyclicItem,
  renderSvg,
  uploadFile,
  type SeedContext,
} from './seed-context';

const BACKGROUNDS = ['#c7d2fe', '#bbf7d0', '#fde68a', '#fbcfe8', '#bae6fd'];
const SKIN_TONES = ['#8d5a3b', '#f1c7a5', '#c68b62', '#e8b48c'];
const HAIR_COLORS = ['#1f1a17', '#7c3f1d', '#3b2f2a'];
const SHIRT_COLORS = ['#3730a3', '#0f766e', '#9f1239', '#334155', '#b45309', '#1d4ed8'];
const LONG_HAIR = 'M27 44C25 8 75 8 73 44L76 76H24Z';
const SHORT_HAIR = 'M30 46C22 10 78 10 70 46Z';
const COLLEAGUE_PHOTO_COUNT = 8;

function drawPortrait(index: number): Promise<Buffer> {
  const skin = getCyclicItem(SKIN_TONES, index);
  const hair = getCyclicItem(HAIR_COLORS, index);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="480" height="480">
    <rect width="100" height="100" fill="${getCyclicItem(BACKGROUNDS, index)}"/>
    <path d="${getCyclicItem([SHORT_HAIR, LONG_HAIR], index)}" fill="${hair}"/>
    <ellipse cx="50" cy="104" rx="38" ry="33" fill="${getCyclicItem(SHIRT_COLORS, index)}"/>
    <rect x="42" y="56" width="16" height="24" rx="8" fill="${skin}"/>
    <ellipse cx="50" cy="45" rx="18" ry="21" fill="${skin}"/>
    <path d="M31 42C30 16 70 16 69 42C64 38 60 33 58 30C52 36 40 36 31 42Z" fill="${hair}"/>
  </svg>`;
  return renderSvg(svg);
}

/** The remaining colleagues keep their initials. */
export async function seedProfilePhotos({
  server,
  logins,
  colleagues,
}: SeedContext): Promise<void> {
  const members = [logins.tomas, logins.mira, ...colleagues.slice(0, COLLEAGUE_PHOTO_COUNT)];
  for (const [index, member] of members.entries()) {
    const photoUrl = await uploadFile(server, member, 'photo', await drawPortrait(index));
    await callHandler(server, member, 'updateProfile', { photoUrl });
  }
}

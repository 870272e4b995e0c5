import sharp from 'sharp';

let wordCount = 0;

/** A word that is part of no other, so that a reply can be searched for it. */
export function uniqueWord(stem: string) {
  return `${stem}${++wordCount}x`;
}

export function uniqueProfileText() {
  return { displayName: uniqueWord('Profile'), city: uniqueWord('City'), occupation: uniqueWord('Job') };
}

export const smallPhoto = await sharp({
  create: { width: 400, height: 400, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

// Fetches the documents and their fonts when they are first wanted.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { fontUri } from './printer';

const TEXT_FACES = [
  { family: 'Figtree', weight: 400, file: Figtree_400Regular },
  { family: 'Figtree', weight: 600, file: Figtree_600SemiBold },
  { family: 'Figtree', weight: 800, file: Figtree_800ExtraBold },
];

const CERTIFICATE_FACES = [
  ...TEXT_FACES,
  { family: 'Fraunces', weight: 600, file: Fraunces_600SemiBold },
];

const uris = new Map();

async function inlined(face) {
  if (!uris.has(face)) uris.set(face, await fontUri(face.file));
  return { ...face, uri: uris.get(face) };
}

/** Resolves to `(subject, options) => printout`, which lays out one kind of document. */
export async function pressFor(kind) {
  const faces = /certificates/i.test(kind) ? CERTIFICATE_FACES : TEXT_FACES;
  const [{ layOutDocument }, ...fonts] = await Promise.all([
    import('../../print/documents.js'),
    ...faces.map(inlined),
  ]);
  return (subject, options) => layOutDocument(kind, subject, { ...options, fonts });
}

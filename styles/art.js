import { gradients } from './colors';

const DEFAULT_GAME_ART = { gradient: gradients.violet, glyph: 'controller' };

const GAME_ART = new Map([
  ['Valorant', { gradient: gradients.orange, glyph: 'crosshairs' }],
  ['League of Legends', { gradient: gradients.teal, glyph: 'sword-cross' }],
  ['Rocket League', { gradient: gradients.blue, glyph: 'car-sports' }],
  ['Overwatch', { gradient: gradients.amber, glyph: 'shield-half-full' }],
  ['Counter-Strike 2', { gradient: gradients.slate, glyph: 'target' }],
  ['Rainbow Six Siege', { gradient: gradients.green, glyph: 'wall' }],
  ['Fortnite', { gradient: gradients.violet, glyph: 'parachute' }],
  ['Apex Legends', { gradient: gradients.pink, glyph: 'chevron-triple-up' }],
  ['Marvel Rivals', { gradient: gradients.blue, glyph: 'lightning-bolt' }],
  ['Street Fighter 6', { gradient: gradients.orange, glyph: 'boxing-glove' }],
  ['Super Smash Bros. Ultimate', { gradient: gradients.pink, glyph: 'flare' }],
  ['Call of Duty', { gradient: gradients.green, glyph: 'radar' }],
]);

const AVATAR_GRADIENTS = [
  gradients.violet,
  gradients.blue,
  gradients.teal,
  gradients.orange,
  gradients.pink,
];

/** @returns {{ gradient: string[], glyph: string }} */
export function getGameArt(gameName) {
  return GAME_ART.get(gameName) ?? DEFAULT_GAME_ART;
}

/** The same `name` gets the same gradient on every screen and device. */
export function getAvatarGradient(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_GRADIENTS[checksum % AVATAR_GRADIENTS.length];
}
